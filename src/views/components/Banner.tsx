import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { createThemedStyles } from '~/hooks/useTheme';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '~/util/theme';

import { Button } from './Button';
import type { Action } from './types';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'warning' | 'neutral';
  action?: Action;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export const Banner = ({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  maxFontScale,
  style,
}: BannerProps) => {
  const styles = useStyles();
  const color = tone === 'warning' ? 'warning' : 'text';
  useAnnouncement(title);

  return (
    <View role="alert" style={[styles.banner, styles[tone], style]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.text}>
        <Text
          variant="secondary"
          weight="semibold"
          color={color}
          maxFontScale={maxFontScale}
        >
          {title}
        </Text>
        {message && (
          <Text variant="caption" color={color} maxFontScale={maxFontScale}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="text"
          size="small"
          maxFontScale={maxFontScale}
          {...action}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  warning: {
    backgroundColor: colors.warningSurface,
  },
  neutral: { backgroundColor: colors.surface },
  text: { flex: 1, paddingVertical: 4 },
}));
