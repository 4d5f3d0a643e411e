import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHeadingFeed } from '~/hooks/useHeading';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { createThemedStyles, PaletteContext } from '~/hooks/useTheme';
import { getFocalLength } from '~/lib/photos/sight';
import type { ImageSize } from '~/lib/photos/types';

import { CameraHeader } from './CameraHeader';
import { CameraUnavailable } from './CameraUnavailable';
import { ControlBar } from './ControlBar';
import { Notices } from './Notices';
import { SightOverlay } from './sight';
import { SetBearingButton } from './sight/SetBearingButton';
import { SightReadout } from './sight/SightReadout';
import { StampOverlay } from './StampOverlay';
import { useCameraControls } from './useCameraControls';
import { useCameraPermission } from './useCameraPermission';
import { useCameraSession } from './useCameraSession';
import { useNamedAreas } from './useNamedAreas';
import { useProjectQuestion } from './useProjectQuestion';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { ZoomSlider } from './ZoomSlider';

const CameraContent = () => {
  const { t } = useTranslation();
  const isActive = useIsSceneActive();
  const permission = useCameraPermission();
  const session = useCameraSession();
  const controls = useCameraControls(session);
  const feed = useHeadingFeed();
  const isRunning = isActive && session.status === 'running';
  const areas = useNamedAreas(isRunning);
  const shutter = useShutter({ controls, feed, areas });
  const projectQuestion = useProjectQuestion();
  const [isSightOn, setIsSightOn] = useState(false);

  if (permission.status !== null && permission.status !== 'granted') {
    const grant = { label: t('Grant'), onPress: permission.grantAccess };
    return <CameraUnavailable reason={permission.status} action={grant} />;
  }
  if (session.status === 'missing') {
    return <CameraUnavailable reason="missing" />;
  }
  if (session.status === 'failed') {
    const retry = { label: t('Try again'), onPress: session.restartSession };
    return <CameraUnavailable reason="failed" action={retry} />;
  }

  // The camera outlives the scene's focus until it has delivered every accepted capture.
  const isCameraOn =
    permission.status === 'granted' && (isActive || shutter.isCapturing);
  const isSightShown = isSightOn && isRunning;
  const focalLengthMm = session.camera?.focalLengthMm ?? null;

  const renderOverlay = (frame: ImageSize, rotationDeg: number) => (
    <>
      {isSightShown && (
        <SightOverlay
          feed={feed}
          frameWidth={frame.width}
          rotationDeg={rotationDeg}
          focalLength={getFocalLength(frame, controls.zoom, focalLengthMm)}
        />
      )}
      <StampOverlay
        feed={feed}
        areas={areas}
        shortEdge={Math.min(frame.width, frame.height)}
        action={isSightShown && <SetBearingButton feed={feed} />}
      />
    </>
  );

  const notices = (
    <>
      {isSightShown && <SightReadout feed={feed} />}
      <Notices
        feed={feed}
        isSightOn={isSightShown}
        projectQuestion={projectQuestion}
      />
    </>
  );

  return (
    <>
      <CameraHeader isSightOn={isSightOn} onSightChange={setIsSightOn} />
      <Viewfinder
        session={session}
        controls={controls}
        isCameraOn={isCameraOn}
        pressCount={shutter.pressCount}
        renderOverlay={isActive ? renderOverlay : undefined}
        notices={isActive && notices}
      />
      <ZoomSlider zoom={controls.zoom} onChange={controls.setZoom} />
      <ControlBar controls={controls} onShutterPress={shutter.takePhoto} />
    </>
  );
};

export const CameraScene = () => {
  const styles = useStyles();

  return (
    <PaletteContext value="media">
      <View style={styles.scene}>
        <CameraContent />
      </View>
    </PaletteContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  scene: { flex: 1, backgroundColor: colors.mediaBackground },
}));
