import { useTranslation } from 'react-i18next';

import { useSaveWaypoint, type WaypointDraft } from '~/hooks/useSaveWaypoint';
import { IconButton } from '~/views/components/IconButton';

/** `readDraft` runs at the tap, so the user's position is the newest one. */
export const SaveButton = ({
  readDraft,
}: {
  readDraft: () => WaypointDraft | null;
}) => {
  const { t } = useTranslation();
  const { saveWaypoint } = useSaveWaypoint();

  const savePlace = () => {
    const draft = readDraft();
    if (draft) void saveWaypoint(draft);
  };

  return (
    <IconButton
      icon="flag-outline"
      label={t('Save place')}
      onPress={savePlace}
    />
  );
};
