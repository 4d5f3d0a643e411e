import { useTranslation } from 'react-i18next';

import type { BannerProps } from '~/views/components/Banner';

import { useDeleteWaitingCaptures, usePhotoQueueState } from './data/captures';
import { useActionMenu } from './useActionMenu';
import { useRuntime } from './useRuntime';
import { useStorageErrorToast } from './useStorageErrorToast';

/** The notice for the captures that are stored and could not be stamped. It stays for as long as they wait. */
const useWaitingNotice = (): BannerProps | null => {
  const { t } = useTranslation();
  const { photoQueue } = useRuntime();
  const showMenu = useActionMenu();
  const showStorageError = useStorageErrorToast();
  const { mutate: deleteCaptures } = useDeleteWaitingCaptures();
  const waiting = usePhotoQueueState().captures.filter(
    ({ status }) => status !== 'queued',
  );
  const count = waiting.length;
  if (count === 0) return null;

  const title = t('{{count}} photos are waiting to be saved.', { count });
  const showOptions = () =>
    showMenu({
      title,
      message: t('A deleted photo cannot be brought back.'),
      actions: [
        {
          label: t('Try again'),
          icon: 'refresh-outline',
          onPress: () => void photoQueue.retryWaitingCaptures(),
        },
        {
          label: t('Delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            deleteCaptures(undefined, {
              onError: error =>
                showStorageError(
                  t('{{count}} photos could not be deleted.', { count }),
                  error,
                ),
            }),
        },
      ],
    });

  return {
    icon: 'hourglass-outline',
    title,
    message: waiting.some(({ status }) => status === 'diskFull')
      ? t('The phone’s storage is full. Saving continues when there is room.')
      : t('Saving failed, but nothing is lost.'),
    action: { label: t('Options'), onPress: showOptions },
  };
};

/** What went wrong with earlier presses, most serious first. */
export const usePhotoNotices = (): BannerProps[] => {
  const { t } = useTranslation();
  const { clearFailure } = useRuntime().photoQueue;
  const { cameraFailure, hasRecoveryFailed, libraryCopyResult } =
    usePhotoQueueState();
  const waitingNotice = useWaitingNotice();

  const createDismissal = (name: Parameters<typeof clearFailure>[0]) => ({
    label: t('OK'),
    onPress: () => clearFailure(name),
  });

  const notices: (BannerProps | null | false)[] = [
    cameraFailure && {
      icon: 'alert-circle-outline',
      title: t('{{count}} photos were not saved.', {
        count: cameraFailure.count,
      }),
      message: cameraFailure.isDiskFull
        ? t('The phone’s storage is full.')
        : t('The camera did not deliver a picture. Try again.'),
      action: createDismissal('cameraFailure'),
    },
    waitingNotice,
    hasRecoveryFailed && {
      icon: 'alert-circle-outline',
      title: t('A photo from before the app closed could not be saved.'),
      action: createDismissal('hasRecoveryFailed'),
    },
    libraryCopyResult !== 'copied' && {
      icon: 'images-outline',
      tone: 'neutral',
      title: t('Saved in Northmark only'),
      message:
        libraryCopyResult === 'refused'
          ? t(
              'For a copy in the phone’s library, allow it in the phone’s settings.',
            )
          : t('The copy to the phone’s library failed.'),
      action: createDismissal('libraryCopyResult'),
    },
  ];
  return notices.filter(notice => !!notice);
};
