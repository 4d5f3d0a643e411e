import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { NoticeBar } from '~/views/app/NoticeBar';

import { useRecordingActions } from './useRecordingActions';
import { useRecordingTotals } from './useRecordingTotals';

export const InterruptedNotice = () => {
  const { t } = useTranslation();
  const totals = useRecordingTotals();
  const hasPoints = useAppSelector(state => state.recording.hasPoints);
  const { startRecording, saveRecording, discardRecording } =
    useRecordingActions();

  return (
    <NoticeBar
      icon="pause-circle-outline"
      title={t('Recording interrupted')}
      message={totals}
      actions={[
        { label: t('Resume'), onPress: startRecording },
        hasPoints
          ? { label: t('Save'), onPress: saveRecording }
          : { label: t('Discard'), onPress: discardRecording },
      ]}
    />
  );
};
