import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useRenameTrack } from '~/hooks/data/tracks';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { MAX_NAME_LENGTH, normalizeWaypointName } from '~/lib/waypoints/name';
import { Button } from '~/views/components/Button';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';
import type { StackRoutes } from '~/views/navigation/routes';

export const TrackEditorScene = ({
  route,
}: NativeStackScreenProps<StackRoutes, 'TrackEditor'>) => {
  const { t } = useTranslation();
  const { trackId, name: storedName } = route.params;
  const { mutate: renameTrack, isPending } = useRenameTrack();
  const [text, setText] = useState(storedName);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const closeAfterSave = useDiscardConfirmation(text !== storedName);
  const name = normalizeWaypointName(text);

  const saveName = () => {
    if (name === '') return setIsErrorShown(true);

    // The keyboard would cover the toast that reports a failure.
    Keyboard.dismiss();
    renameTrack({ id: trackId, name }, { onSuccess: closeAfterSave });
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
      <Button label={t('Save')} isDisabled={isPending} onPress={saveName} />
    </Form>
  );
};
