import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from '~/hooks/useTheme';
import { ListRow } from '~/views/components/ListRow';
import { SegmentedControl } from '~/views/components/SegmentedControl';

interface Props<Value extends string> extends ComponentProps<
  typeof SegmentedControl<Value>
> {
  description?: string;
}

/** The narrowest screen that fits a label beside its segments. */
const MIN_INLINE_SCREEN_WIDTH = 375;

export const ChoiceRow = <Value extends string>({
  description,
  ...control
}: Props<Value>) => {
  const { hasLargeText } = useTheme();
  const { width } = useSafeAreaFrame();
  const isInline =
    width >= MIN_INLINE_SCREEN_WIDTH && !hasLargeText && !description;

  return (
    <ListRow label={control.label} description={description}>
      <SegmentedControl
        {...control}
        style={isInline ? styles.inline : styles.stacked}
      />
    </ListRow>
  );
};

const styles = StyleSheet.create({
  inline: { width: 204 },
  stacked: { width: '100%', marginBottom: 4 },
});
