import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { NoticeBar } from '~/views/app/NoticeBar';

import { useRecordingActions } from './useRecordingActions';
import { useRecordingTotals } from './useRecordingTotals';

export const InterruptedNotice = () => {
  const { t } = useTranslation();
  const totals = useRecordingTotals();
  const hasLine = useAppSelector(state => state.recording.hasLine);
  const { startRecording, saveRecording, discardRecording } =
    useRecordingActions();

  return (
    <NoticeBar
      icon="pause-circle-outline"
      title={t('Recording interrupted')}
      message={totals}
      actions={[
        { label: t('Resume'), onPress: startRecording },
        hasLine
          ? { label: t('Save'), onPress: saveRecording }
          : { label: t('Discard'), onPress: discardRecording },
      ]}
    />
  );
};
