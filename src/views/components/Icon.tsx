import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons';

import { useTheme } from '~/hooks/useTheme';
import type { ColorName } from '~/util/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = ({ name, size = 22, color = 'text' }: Props) => {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
};
