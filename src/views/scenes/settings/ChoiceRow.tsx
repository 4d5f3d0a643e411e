import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '~/views/components/ListRow';
import { SegmentedControl } from '~/views/components/SegmentedControl';

interface Props<Value extends string> extends ComponentProps<
  typeof SegmentedControl<Value>
> {
  description?: string;
}

export const ChoiceRow = <Value extends string>({
  description,
  ...control
}: Props<Value>) => (
  <ListRow label={control.label} description={description}>
    <SegmentedControl
      {...control}
      style={control.options.length > 3 ? styles.fullWidth : styles.compact}
    />
  </ListRow>
);

const styles = StyleSheet.create({
  compact: { minWidth: 168, maxWidth: '100%' },
  fullWidth: { width: '100%', marginBottom: 4 },
});
