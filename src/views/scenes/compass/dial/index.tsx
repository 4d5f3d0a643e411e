import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useHeadingValue } from '~/hooks/useHeading';
import type { HeadingFeed } from '~/runtime/headingFeed';

import { BearingMarker } from './BearingMarker';
import { DeviationArc } from './DeviationArc';
import { DialLabels } from './DialLabels';
import { DialTicks } from './DialTicks';
import { getDialGeometry } from './geometry';
import { HeadingLine } from './HeadingLine';
import { HeadingReadout } from './HeadingReadout';
import { RotatingLayer } from './RotatingLayer';
import { SkyMarkers } from './SkyMarkers';
import { useDialGesture } from './useDialGesture';
import { useDialHeading } from './useDialHeading';

export const Dial = ({ feed, size }: { feed: HeadingFeed; size: number }) => {
  const geometry = useMemo(() => getDialGeometry(size), [size]);
  const headingDeg = useDialHeading(feed);
  const gesture = useDialGesture(feed, geometry);
  const hasHeading = useHeadingValue(feed, state => state.estimate !== null);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="dial"
        collapsable={false}
        style={[styles.dial, { width: size, height: size }]}
      >
        <RotatingLayer testID="dial-rose" headingDeg={headingDeg}>
          <DialTicks geometry={geometry} hasNorth={hasHeading} />
          {hasHeading && (
            <>
              <DialLabels geometry={geometry} headingDeg={headingDeg} />
              <SkyMarkers geometry={geometry} headingDeg={headingDeg} />
            </>
          )}
        </RotatingLayer>
        <DeviationArc feed={feed} geometry={geometry} headingDeg={headingDeg} />
        <HeadingLine geometry={geometry} />
        <RotatingLayer headingDeg={headingDeg}>
          <BearingMarker feed={feed} geometry={geometry} />
        </RotatingLayer>
        <HeadingReadout feed={feed} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
