import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { Target } from '~/lib/settings/target';
import { Text } from '~/views/components/Text';

import { DestinationName } from './DestinationName';
import { useTargetFigures } from './useTargetFigures';

interface Props {
  target: Target;
  /** The notice has displaced the destination's name, which then replaces the detail. */
  isBesideNotice: boolean;
}

export const TargetFigures = ({ target, isBesideNotice }: Props) => {
  const { hasLargeText } = useTheme();
  const { value, detail, color } = useTargetFigures(target, isBesideNotice);
  const align = hasLargeText ? 'left' : 'right';
  const isWarning = color === 'warning';

  return (
    <View
      style={!hasLargeText && [styles.right, isBesideNotice && styles.narrow]}
    >
      <Text
        variant={isBesideNotice ? 'title' : 'value'}
        color={color}
        align={align}
        isTabular
      >
        {value}
      </Text>
      {isBesideNotice && target.kind !== 'bearing' && !isWarning ? (
        <DestinationName target={target} />
      ) : (
        <Text
          variant="secondary"
          color={isWarning ? color : 'textMuted'}
          align={align}
          isTabular
        >
          {detail}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  right: { maxWidth: '60%', alignItems: 'flex-end' },
  narrow: { maxWidth: '28%' },
});
