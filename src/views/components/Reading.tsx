import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MISSING_VALUE } from '~/util/units';

import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** A line under the value. */
  detail?: string;
  variant?: 'title' | 'value';
  /** The value is a remark, not a measurement. */
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled number, which a screen reader reads as one element. */
export const Reading = ({
  label,
  value,
  unit,
  detail,
  variant = 'title',
  isMuted = false,
  style,
}: Props) => {
  const unitText = unit && value !== MISSING_VALUE ? ` ${unit}` : '';

  return (
    <View
      accessible
      aria-label={`${label}: ${value}${unitText}${detail ? `, ${detail}` : ''}`}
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
