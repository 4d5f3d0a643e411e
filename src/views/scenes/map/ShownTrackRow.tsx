import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { Icon } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';
import { Text } from '~/views/components/Text';

import { MAX_CARD_FONT_SCALE } from './layout';

interface Props {
  name: string;
  onHide: () => void;
}

export const ShownTrackRow = ({ name, onHide }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Icon name="analytics-outline" size={20} color="track" />
      <Text
        weight="medium"
        numberOfLines={1}
        maxFontScale={MAX_CARD_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <IconButton
        icon="close"
        color="textMuted"
        label={t('Hide track')}
        onPress={onHide}
        style={styles.button}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: -8,
    marginBottom: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
  button: { marginRight: -10 },
}));
