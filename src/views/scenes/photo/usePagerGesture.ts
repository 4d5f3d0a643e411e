import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize, Photo } from '~/lib/photos/types';

import {
  clampZoom,
  getSwipeIndex,
  NO_ZOOM,
  scaleZoom,
  type Zoom,
} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const ANIMATION = { duration: 220 };

interface Options {
  photo: Photo;
  index: number;
  pageCount: number;
  viewport: ImageSize;
  onIndexChange: (index: number) => void;
}

/** A drag turns the page, or moves the photo while it is zoomed. A pinch or a double tap zooms. */
export const usePagerGesture = ({
  photo,
  index,
  pageCount,
  viewport,
  onIndexChange,
}: Options) => {
  /** The index of the page in view; fractional between pages. */
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const isSwiping = useSharedValue(false);
  const image = { width: photo.width, height: photo.height };

  useEffect(
    () => position.set(withTiming(index, ANIMATION)),
    [position, index],
  );
  useEffect(() => zoom.set(NO_ZOOM), [zoom, photo.id, viewport]);

  const limitZoom = (nextZoom: Zoom) => {
    'worklet';
    return clampZoom(nextZoom, image, viewport);
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onStart(() => {
      isSwiping.set(false);
      position.set(withTiming(index, ANIMATION));
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      zoom.set(limitZoom(scaleZoom(zoom.get(), scaleChange, focus, viewport)));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isSwiping.set(zoom.get().scale === 1 && numberOfPointers === 1);
    })
    .onChange(({ translationX, changeX, changeY }) => {
      if (isSwiping.get()) {
        position.set(index - translationX / viewport.width);
        return;
      }
      const { scale, x, y } = zoom.get();
      zoom.set(limitZoom({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(event => {
      if (!isSwiping.get()) return;
      const { width } = viewport;
      const nextIndex = getSwipeIndex(event, { index, pageCount, width });
      position.set(withTiming(nextIndex, ANIMATION));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(({ x, y }) => {
      const nextZoom =
        zoom.get().scale > 1
          ? NO_ZOOM
          : limitZoom(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport));
      zoom.set(withTiming(nextZoom, ANIMATION));
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap);
  return { gesture, position, zoom };
};
