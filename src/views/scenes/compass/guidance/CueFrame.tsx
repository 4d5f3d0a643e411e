import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useTheme } from '~/hooks/useTheme';
import { TRANSITION_DURATION_MS, type ColorName } from '~/util/theme';
import { Icon, type IconName } from '~/views/components/Icon';

const ENTERING = FadeIn.duration(TRANSITION_DURATION_MS);

interface Props extends Pick<ViewProps, 'role'> {
  icon: IconName;
  color: ColorName;
  children: ReactNode;
}

/** The left part of the guidance line: an icon beside its text. */
export const CueFrame = ({ icon, color, role, children }: Props) => {
  const { hasLargeText } = useTheme();

  return (
    <Animated.View
      role={role}
      entering={ENTERING}
      style={[styles.frame, !hasLargeText && styles.flexible]}
    >
      {/* Only the icon fades at a change of cue, so the text stays legible while the heading oscillates around the bearing. */}
      <Animated.View key={icon} entering={ENTERING}>
        <Icon name={icon} size={28} color={color} />
      </Animated.View>
      <View style={styles.flexible}>{children}</View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
});
