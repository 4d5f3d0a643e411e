import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';

import { useHasDialDirection } from '../steering';
import { AccuracyBand } from './AccuracyBand';
import { BearingIndicator } from './BearingIndicator';
import { DialLabels } from './DialLabels';
import { DialTicks } from './DialTicks';
import { FadingLayer } from './FadingLayer';
import { ARC_WIDTH, getDialGeometry } from './geometry';
import { HeadingReadout } from './HeadingReadout';
import { RotatingLayer } from './RotatingLayer';
import { useNorthAngle } from './rotation';
import { SkyMarkers } from './SkyMarkers';
import { useDialGesture } from './useDialGesture';

const HEADING_LINE_TOP = 9;

export const Dial = ({ feed, size }: { feed: HeadingFeed; size: number }) => {
  const styles = useStyles();
  const geometry = useMemo(() => getDialGeometry(size), [size]);
  const northAngle = useNorthAngle(feed);
  const gesture = useDialGesture(feed, geometry);
  const hasDirection = useHasDialDirection(feed);

  const { center, ringRadius, arcRadius } = geometry;
  const lineHeight = center - arcRadius + ARC_WIDTH / 2 - HEADING_LINE_TOP;

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="dial"
        collapsable={false}
        style={[styles.dial, { width: size, height: size }]}
      >
        <View aria-hidden style={styles.drawing}>
          <View style={[styles.face, { inset: center - ringRadius }]} />
          <AccuracyBand feed={feed} geometry={geometry} />
          <RotatingLayer testID="dial-rose" angle={northAngle}>
            <DialTicks geometry={geometry} hasNorth={hasDirection} />
            {hasDirection && (
              <FadingLayer>
                <DialLabels geometry={geometry} northAngle={northAngle} />
              </FadingLayer>
            )}
          </RotatingLayer>
          <View style={[styles.headingLine, { height: lineHeight }]} />
          {hasDirection && (
            <>
              <SkyMarkers geometry={geometry} northAngle={northAngle} />
              <BearingIndicator
                feed={feed}
                geometry={geometry}
                northAngle={northAngle}
              />
            </>
          )}
        </View>
        <HeadingReadout feed={feed} geometry={geometry} />
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(colors => ({
  dial: { alignItems: 'center', overflow: 'hidden' },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  face: {
    position: 'absolute',
    borderRadius: '50%',
    backgroundColor: colors.primaryGradientEnd,
  },
  headingLine: {
    position: 'absolute',
    top: HEADING_LINE_TOP,
    alignSelf: 'center',
    width: 3,
    borderRadius: 1.5,
    backgroundColor: colors.text,
  },
}));
