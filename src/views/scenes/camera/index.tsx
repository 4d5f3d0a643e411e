import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHeadingFeed } from '~/hooks/useHeading';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { createThemedStyles } from '~/hooks/useTheme';

import { CameraUnavailable } from './CameraUnavailable';
import { ControlBar } from './ControlBar';
import { Notices } from './Notices';
import { ProjectButton } from './ProjectButton';
import { StampOverlay } from './StampOverlay';
import { useCameraControls } from './useCameraControls';
import { useCameraPermission } from './useCameraPermission';
import { useCameraSession } from './useCameraSession';
import { useNamedAreas } from './useNamedAreas';
import { useShutter } from './useShutter';
import { Viewfinder } from './Viewfinder';
import { ZoomSlider } from './ZoomSlider';

export const CameraScene = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isActive = useIsSceneActive();
  const permission = useCameraPermission();
  const session = useCameraSession();
  const controls = useCameraControls(session);
  const feed = useHeadingFeed();
  const areas = useNamedAreas(isActive && session.status === 'running');
  const shutter = useShutter({ controls, feed, areas });

  useEffect(() => {
    navigation.setOptions({ headerRight: () => <ProjectButton /> });
  }, [navigation]);

  if (permission.status !== null && permission.status !== 'granted') {
    return (
      <CameraUnavailable
        reason={permission.status}
        action={{ label: t('Grant'), onPress: permission.grantAccess }}
        captureNotice={shutter.notice}
      />
    );
  }
  if (session.status === 'missing' || session.status === 'failed') {
    const retry = { label: t('Try again'), onPress: session.restart };
    return (
      <CameraUnavailable
        reason={session.status}
        action={session.status === 'failed' ? retry : undefined}
        captureNotice={shutter.notice}
      />
    );
  }

  // The camera outlives the scene's focus until it has delivered every accepted capture.
  const isCameraOn =
    permission.status === 'granted' && (isActive || shutter.isCapturing);

  return (
    <View style={styles.scene}>
      <Viewfinder
        session={session}
        controls={controls}
        isCameraOn={isCameraOn}
        pressCount={shutter.pressCount}
        renderStamp={frameWidth =>
          isActive && (
            <StampOverlay
              feed={feed}
              areas={areas}
              unsavedProjectNames={shutter.unsavedProjectNames}
              shortEdge={frameWidth}
            />
          )
        }
        notices={
          isActive && (
            <Notices feed={feed} areas={areas} captureNotice={shutter.notice} />
          )
        }
      />
      <ZoomSlider zoom={controls.zoom} onChange={controls.setZoom} />
      <ControlBar
        controls={controls}
        unsavedCount={shutter.unsavedProjectNames.length}
        onShutterPress={shutter.takePhoto}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  scene: { flex: 1, backgroundColor: colors.mediaBackground },
}));
