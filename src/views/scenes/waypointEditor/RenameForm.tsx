import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditWaypoint } from '~/hooks/useEditWaypoint';
import { MAX_NAME_LENGTH, normalizeWaypointName } from '~/lib/waypoints/name';
import type { Waypoint } from '~/lib/waypoints/types';
import { Button } from '~/views/components/Button';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';

import { useFormSave } from './useFormSave';

export const RenameForm = ({ waypoint }: { waypoint: Waypoint }) => {
  const { t } = useTranslation();
  const { renameWaypoint } = useEditWaypoint();
  const [text, setText] = useState(waypoint.name);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { isSaving, runSave } = useFormSave(text !== waypoint.name);
  const name = normalizeWaypointName(text);

  const saveName = () => {
    if (name === '') return setIsErrorShown(true);
    void runSave(() => renameWaypoint(waypoint.id, name));
  };

  return (
    <Form>
      <TextField
        label={t('Name')}
        error={isErrorShown && name === '' ? t('Type a name.') : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('Save')} isDisabled={isSaving} onPress={saveName} />
    </Form>
  );
};
