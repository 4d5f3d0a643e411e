import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

export const MAX_CHIP_FONT_SCALE = 1.4;

interface Props {
  name: string;
  isSelected: boolean;
  onSelect: () => void;
  onExport: () => void;
}

/** A chip with two controls: its name filters the gallery, and its icon exports the whole project. */
export const ProjectChip = ({
  name,
  isSelected,
  onSelect,
  onExport,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.chip}>
      <View style={[styles.shape, isSelected && styles.filled]} />
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={name}
        onPress={onSelect}
        style={[styles.control, styles.name]}
      >
        <Text
          variant="secondary"
          weight="semibold"
          color={isSelected ? 'onChipFill' : 'text'}
          numberOfLines={1}
          maxFontScale={MAX_CHIP_FONT_SCALE}
        >
          {name}
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        aria-label={t('Export project: {{name}}', { name })}
        onPress={onExport}
        style={[styles.control, styles.export]}
      >
        <Icon
          name="share-outline"
          size={18}
          color={isSelected ? 'onChipFill' : 'accent'}
        />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  chip: { maxWidth: 280, flexDirection: 'row', alignItems: 'center' },
  // Shorter than the controls, which keep their full touch height.
  shape: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.chipOutline,
  },
  filled: { backgroundColor: colors.chipFill },
  control: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  name: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 13 },
  divider: { width: 1, height: 16, backgroundColor: colors.chipOutline },
  export: { alignItems: 'center' },
}));
