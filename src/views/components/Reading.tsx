import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MISSING_VALUE } from '~/util/units';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** A line under the value. */
  detail?: string;
  /** An arrow after the value, and the words for it that a screen reader says. */
  trend?: { arrow: string; description: string };
  variant?: 'title' | 'value';
  /** The value is a remark, or is out of date. */
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled number, which a screen reader reads as one element. */
export const Reading = ({
  label,
  value,
  unit,
  detail,
  trend,
  variant = 'title',
  isMuted = false,
  style,
}: Props) => {
  const unitText = unit && value !== MISSING_VALUE ? ` ${unit}` : '';

  return (
    <View
      accessible
      aria-label={[`${label}: ${value}${unitText}`, trend?.description, detail]
        .filter(Boolean)
        .join(', ')}
      style={style}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text
        variant={variant}
        color={isMuted ? 'textMuted' : 'text'}
        weight={isMuted ? 'regular' : 'semibold'}
        isTabular
      >
        {value}
        {trend && (
          <Text variant="secondary" weight="semibold" color="accent">
            {trend.arrow}
          </Text>
        )}
        {unitText !== '' && (
          <Text variant="caption" color="textMuted">
            {unitText}
          </Text>
        )}
      </Text>
      {detail && (
        <Text variant="secondary" color="textMuted" isTabular>
          {detail}
        </Text>
      )}
    </View>
  );
};
