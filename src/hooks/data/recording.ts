import { useMutation } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../useAppNavigation';
import { useTimeFormatter } from '../useFormatters';
import { useRuntime } from '../useRuntime';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { useToast } from '../useToast';

/** The recording as lines for a map. Only the last line changes when a point is added. */
export const useRecordedLines = () => {
  const { recorder } = useRuntime();
  return useSyncExternalStore(recorder.watchLines, recorder.getLines);
};

export const useStartRecording = () => {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const showToast = useToast();

  return useMutation({
    mutationKey: ['startRecording'],
    mutationFn: recorder.start,
    onError: () =>
      showToast({
        message: t(
          'The recording could not be started. Check that location is on, then try again.',
        ),
      }),
  });
};

/** Names the track after its start. */
export const useSaveRecording = () => {
  const { t } = useTranslation();
  const { recorder, store } = useRuntime();
  const { formatLocalTime } = useTimeFormatter();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['saveRecording'],
    mutationFn() {
      const { startedAtMs } = store.getState().recording;
      const time = `${formatLocalTime(startedAtMs, 'dayMonth')} ${formatLocalTime(startedAtMs, 'time')}`;
      return recorder.save(t('Track {{time}}', { time }));
    },
    onSuccess: ({ id, name }) =>
      showToast({
        message: t('Saved “{{name}}”', { name }),
        action: {
          label: t('Open'),
          onPress: () => navigation.navigate('Track', { trackId: id }),
        },
      }),
    onError: error =>
      showStorageError(t('The track could not be saved.'), error),
  });
};

export const useDiscardRecording = () => {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const showStorageError = useStorageErrorToast();

  return useMutation({
    mutationKey: ['discardRecording'],
    mutationFn: recorder.discard,
    onError: error =>
      showStorageError(t('The recording could not be discarded.'), error),
  });
};
