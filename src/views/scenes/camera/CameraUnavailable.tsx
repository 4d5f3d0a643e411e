import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { usePhotoNotices } from '~/hooks/usePhotoNotices';
import type { PermissionStatus } from '~/services/types';
import { Banner } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { Header } from '~/views/components/Header';
import type { Action } from '~/views/components/types';

interface Props {
  reason: Exclude<PermissionStatus, 'granted'> | 'missing' | 'failed';
  action?: Action;
}

/** Replaces the camera, and keeps the gallery within reach. */
export const CameraUnavailable = ({ reason, action }: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const notices = usePhotoNotices();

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
    <>
      <Header title={t('Camera')} />
      <EmptyState {...explanations[reason]} action={action}>
        <Button
          variant="text"
          icon="images-outline"
          label={t('Open gallery')}
          onPress={() => navigation.navigate('Gallery')}
        />
        {notices.map(notice => (
          <Banner key={notice.title} {...notice} style={styles.notice} />
        ))}
      </EmptyState>
    </>
  );
};

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch' },
});
