import { View } from 'react-native';

import { normalizeDeg } from '~/lib/geo/angles';
import { Icon } from '~/views/components/Icon';

interface Props {
  windDirDeg: number | null;
  size: number;
}

/** Points downwind, with north at the top: a wind from the north points down. */
export const WindArrow = ({ windDirDeg, size }: Props) => {
  if (windDirDeg === null) return null;

  const rotate = `${normalizeDeg(windDirDeg + 180)}deg`;
  return (
    <View testID="windArrow" style={{ transform: [{ rotate }] }}>
      <Icon name="arrow-up" size={size} color="accent" />
    </View>
  );
};
