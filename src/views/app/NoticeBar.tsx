import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { createThemedStyles } from '~/hooks/useTheme';
import { Button } from '~/views/components/Button';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import type { Action } from '~/views/components/types';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  actions?: Action[];
}

/** A warning above the tab bar, which stays until its cause has ended. */
export const NoticeBar = ({ icon, title, message, actions = [] }: Props) => {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View role="alert" style={styles.bar}>
      <Icon name={icon} size={20} color="warning" />
      <View style={styles.text}>
        <Text
          variant="secondary"
          weight="semibold"
          color="warning"
          maxFontScale={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="warning"
          maxFontScale={MAX_BAR_FONT_SCALE}
        >
          {message}
        </Text>
      </View>
      {actions.map(action => (
        <Button
          key={action.label}
          variant="text"
          size="small"
          maxFontScale={MAX_BAR_FONT_SCALE}
          {...action}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    backgroundColor: colors.warningSurface,
  },
  text: { flex: 1, paddingVertical: 6 },
}));
