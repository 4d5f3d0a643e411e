import { useTranslation } from 'react-i18next';

import { useAppSelector } from '~/store/hooks';
import { Button } from '~/views/components/Button';

import { useRecordingActions } from './useRecordingActions';

/** "Record", or "Stop" for a recording that is running or interrupted. */
export const RecordControl = () => {
  const { t } = useTranslation();
  const isIdle = useAppSelector(state => state.recording.status === 'idle');
  const { startRecording, openMenu, isPending } = useRecordingActions();

  return (
    <Button
      variant="text"
      size="small"
      label={isIdle ? t('Record') : t('Stop')}
      isDisabled={isPending}
      onPress={isIdle ? startRecording : openMenu}
    />
  );
};
