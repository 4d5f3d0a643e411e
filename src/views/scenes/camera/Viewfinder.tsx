import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createThemedStyles } from '~/hooks/useTheme';
import type { ImageSize } from '~/lib/photos/types';
import { snapZoom } from '~/lib/photos/zoom';
import { FRAME_ASPECT_RATIO } from '~/services/camera';
import { useServices } from '~/services/context';
import { Icon } from '~/views/components/Icon';
import { NightTint } from '~/views/components/NightTint';
import { Text } from '~/views/components/Text';

import { MAX_OVERLAY_FONT_SCALE } from './layout';
import { ShutterBlink } from './ShutterBlink';
import type { CameraControls } from './useCameraControls';
import type { CameraSession } from './useCameraSession';

interface PreviewProps {
  session: CameraSession;
  onRotationChange: (rotationDeg: number) => void;
}

const SessionPreview = ({ session, onRotationChange }: PreviewProps) => {
  const { Preview } = useServices().camera;
  const { reportState, reportUnmount } = session;

  useEffect(() => reportUnmount, [reportUnmount]);

  return (
    <Preview onStateChange={reportState} onRotationChange={onRotationChange} />
  );
};

const PreviewPlaceholder = ({ isInterrupted }: { isInterrupted: boolean }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.placeholder}>
      <Icon name="camera-outline" size={32} color="onMedia" />
      <Text
        variant="secondary"
        color="onMedia"
        align="center"
        maxFontScale={MAX_OVERLAY_FONT_SCALE}
      >
        {isInterrupted
          ? t('The camera is paused. Another app may be using it.')
          : t('Starting the camera…')}
      </Text>
    </View>
  );
};

const usePinchZoom = ({ zoom, setZoom }: CameraControls) => {
  const [startZoom, setStartZoom] = useState(zoom);

  return Gesture.Pinch()
    .withTestId('viewfinder-pinch')
    .runOnJS(true)
    .onBegin(() => setStartZoom(zoom))
    .onUpdate(({ scale }) => setZoom(snapZoom(startZoom * scale)));
};

/** The size and rotation of a centred view that covers `size` and reads upright as the phone is held. */
function getUprightStyle({ width, height }: ImageSize, rotationDeg: number) {
  return {
    ...(Math.abs(rotationDeg) === 90
      ? { width: height, height: width }
      : { width, height }),
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
}

interface Props {
  session: CameraSession;
  controls: CameraControls;
  isCameraOn: boolean;
  pressCount: number;
  /** Draws on the frame, whose size is given as the phone is held. */
  renderOverlay?: (frame: ImageSize, rotationDeg: number) => ReactNode;
  notices: ReactNode;
}

/** The whole frame that will be saved, as large as fits. */
export const Viewfinder = ({
  session,
  controls,
  isCameraOn,
  pressCount,
  renderOverlay,
  notices,
}: Props) => {
  const styles = useStyles();
  const pinch = usePinchZoom(controls);
  const [bounds, setBounds] = useState<ImageSize>(useSafeAreaFrame());
  const [rotationDeg, setRotationDeg] = useState(0);
  const width = Math.min(bounds.width, bounds.height * FRAME_ASPECT_RATIO);
  const frame = { width, height: width / FRAME_ASPECT_RATIO };
  const uprightFrame = getUprightStyle(frame, rotationDeg);
  // On a small phone the frame is too narrow for a notice, so in portrait a notice takes the screen's width.
  const noticeArea =
    rotationDeg === 0 ? { ...frame, width: bounds.width } : uprightFrame;

  return (
    <GestureDetector gesture={pinch}>
      <View
        style={styles.viewfinder}
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab measures as empty.
          if (layout.height > 0) setBounds(layout);
        }}
      >
        <View style={[styles.frame, frame]}>
          <View
            testID="preview-crop"
            style={[
              StyleSheet.absoluteFill,
              { transform: [{ scale: controls.cropFactor }] },
            ]}
          >
            {isCameraOn && (
              <SessionPreview
                session={session}
                onRotationChange={setRotationDeg}
              />
            )}
          </View>
          <NightTint />
          {session.status !== 'running' && (
            <PreviewPlaceholder
              isInterrupted={session.status === 'interrupted'}
            />
          )}
          <View testID="upright-frame" style={[styles.stampArea, uprightFrame]}>
            {renderOverlay?.(uprightFrame, rotationDeg)}
          </View>
          <ShutterBlink pressCount={pressCount} />
        </View>
        <View style={[styles.noticeArea, noticeArea]}>{notices}</View>
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(colors => ({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  stampArea: { justifyContent: 'flex-end' },
  noticeArea: { position: 'absolute', pointerEvents: 'box-none' },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    backgroundColor: colors.mediaSurface,
  },
}));
