import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The mean width of a label's character at the default text size. */
const CHARACTER_WIDTH = 7;
const SEGMENT_PADDING = 3;

/** Segments have equal widths, and wrap where the longest label needs more. */
export const SegmentedControl = <Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
  maxFontScale,
  style,
}: Props<Value>) => {
  const styles = useStyles();
  const scale = Math.min(useTheme().fontScale, maxFontScale ?? Infinity);
  const characterCount = Math.max(...options.map(({ label }) => label.length));
  const flexBasis = Math.max(
    MIN_TOUCH_SIZE,
    characterCount * CHARACTER_WIDTH * scale + 2 * SEGMENT_PADDING,
  );

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, { flexBasis }]}
          >
            <View style={[styles.content, isSelected && styles.thumb]}>
              <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'accent' : 'text'}
                align="center"
                maxFontScale={maxFontScale}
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
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  // Shorter than the segments, which keep their full touch height.
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: 12,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SEGMENT_PADDING,
    paddingVertical: 4 + SEGMENT_PADDING,
  },
  content: { flexGrow: 1, justifyContent: 'center', borderRadius: 9 },
  thumb: {
    backgroundColor: colors.segmentThumb,
    boxShadow: `0 0 0 1px ${colors.controlOutline}, 0 1px 3px ${colors.shadow}`,
  },
}));
