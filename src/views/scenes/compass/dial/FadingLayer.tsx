import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '~/util/theme';

const ENTERING = FadeIn.duration(TRANSITION_DURATION_MS);
const EXITING = FadeOut.duration(TRANSITION_DURATION_MS);

interface Props {
  testID?: string;
  children: ReactNode;
}

/** Covers the dial, and fades as it mounts and unmounts. */
export const FadingLayer = ({ testID, children }: Props) => (
  <Animated.View
    testID={testID}
    entering={ENTERING}
    exiting={EXITING}
    style={StyleSheet.absoluteFill}
  >
    {children}
  </Animated.View>
);
