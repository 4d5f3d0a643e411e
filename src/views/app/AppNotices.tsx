import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { InterruptedNotice } from '~/views/recording/InterruptedNotice';
import { RecordingStrip } from '~/views/recording/RecordingStrip';

import { NoticeBar } from './NoticeBar';

const UnsavedChangesNotice = () => {
  const { t } = useTranslation();
  const isRecordingUnsaved = useAppSelector(
    state => state.recording.hasSaveFailed,
  );
  const areSettingsUnsaved = useAppSelector(
    state => state.system.hasSaveFailed,
  );
  if (!isRecordingUnsaved && !areSettingsUnsaved) return null;

  return (
    <NoticeBar
      icon="server-outline"
      title={
        isRecordingUnsaved
          ? t('Your recording is not saved yet')
          : t('Your changes are not saved yet')
      }
      message={t('Free some storage on the phone, and keep Northmark open.')}
    />
  );
};

/** What the user must see on every tab. Compass shows a running recording in its own panel. */
export const AppNotices = ({ isCompass }: { isCompass: boolean }) => {
  const recordingStatus = useAppSelector(state => state.recording.status);

  return (
    <>
      <UnsavedChangesNotice />
      {recordingStatus === 'interrupted' && <InterruptedNotice />}
      {recordingStatus === 'running' && !isCompass && <RecordingStrip />}
    </>
  );
};
