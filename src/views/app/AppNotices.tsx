import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { InterruptedNotice } from '~/views/recording/InterruptedNotice';
import { RecordingStrip } from '~/views/recording/RecordingStrip';
import { useCompassLayout } from '~/views/scenes/compass/layout';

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

/** What the user must see on every tab. Compass shows a running recording in its panel, unless that needs scrolling. */
export const AppNotices = ({ isCompass }: { isCompass: boolean }) => {
  const recordingStatus = useAppSelector(state => state.recording.status);
  const { isPanelInView } = useCompassLayout();
  const isShownByScene = isCompass && isPanelInView;

  return (
    <>
      <UnsavedChangesNotice />
      {recordingStatus === 'interrupted' && <InterruptedNotice />}
      {recordingStatus === 'running' && !isShownByScene && <RecordingStrip />}
    </>
  );
};
