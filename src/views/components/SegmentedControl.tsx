import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export const SegmentedControl = <Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
}: Props<Value>) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'onAccent' : 'textMuted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  fill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  selectedFill: { backgroundColor: colors.accent },
}));
