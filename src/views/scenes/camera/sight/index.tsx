import { StyleSheet, View } from 'react-native';

import { useHeadingValue } from '~/hooks/useHeading';
import { getAzimuthFault } from '~/lib/photos/snapshot';
import type { HeadingFeed } from '~/runtime/headingFeed';

import { Crosshair, LevelLine } from './Crosshair';
import { HeadingTape } from './HeadingTape';
import { useCameraAngles } from './useCameraAngles';

interface Props {
  feed: HeadingFeed;
  /** The frame's width as the phone is held. */
  frameWidth: number;
  /** The angle by which the parent is rotated to be upright. */
  rotationDeg: number;
  /** In points, at the present zoom. */
  focalLength: number;
}

/** What Sight draws on the picture. Near the vertical, the azimuth and the level have no meaning and are left out. */
export const SightOverlay = ({ feed, rotationDeg, ...tapeProps }: Props) => {
  const angles = useCameraAngles(feed);
  const hasAzimuth = useHeadingValue(
    feed,
    ({ estimate }) =>
      estimate !== null && getAzimuthFault(estimate) !== 'steep',
  );

  return (
    <View aria-hidden style={styles.overlay}>
      <Crosshair />
      {hasAzimuth && (
        <>
          <LevelLine angles={angles} rotationDeg={rotationDeg} />
          <HeadingTape feed={feed} angles={angles} {...tapeProps} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
