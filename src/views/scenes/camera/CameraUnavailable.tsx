import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { PermissionStatus } from '~/services/types';
import { Banner, type BannerProps } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import type { Action } from '~/views/components/types';

interface Props {
  reason: Exclude<PermissionStatus, 'granted'> | 'missing' | 'failed';
  action?: Action;
  captureNotice: BannerProps | null;
}

/** Replaces the camera, and keeps the gallery within reach. */
export const CameraUnavailable = ({ reason, action, captureNotice }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const explanations = {
    undetermined: {
      icon: 'camera-outline',
      title: t('Photos that show where and when'),
      message: t(
        'Northmark needs the camera to take photos stamped with your position, heading and time.',
      ),
    },
    denied: {
      icon: 'lock-closed-outline',
      title: t('Camera access is off'),
      message: t('Allow the camera to take stamped photos.'),
    },
    blocked: {
      icon: 'lock-closed-outline',
      title: t('Camera access is off'),
      message: t(
        'Allow the camera in the phone’s settings to take stamped photos.',
      ),
    },
    missing: {
      icon: 'videocam-off-outline',
      title: t('This device has no rear camera'),
      message: t('Photos that you took earlier are in the gallery.'),
    },
    failed: {
      icon: 'alert-circle-outline',
      title: t('The camera is not responding'),
      message: t('Close other apps that use the camera, then try again.'),
    },
  } as const;

  return (
    <EmptyState {...explanations[reason]} action={action}>
      <Button
        variant="text"
        icon="images-outline"
        label={t('Open gallery')}
        onPress={() => navigation.navigate('Gallery')}
      />
      {captureNotice && <Banner {...captureNotice} style={styles.notice} />}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch' },
});
