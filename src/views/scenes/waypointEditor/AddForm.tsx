import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useSaveWaypoint } from '~/hooks/useSaveWaypoint';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import { MAX_NAME_LENGTH, normalizeWaypointName } from '~/lib/waypoints/name';
import { describeOutOfRange } from '~/util/coordinateError';
import { Button } from '~/views/components/Button';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';
import { WaypointCard } from '~/views/scenes/waypoints/WaypointCard';

import { useFormSave } from './useFormSave';

export const AddForm = () => {
  const { t } = useTranslation();
  const { saveWaypoint } = useSaveWaypoint();
  const nameInputRef = useRef<TextInput>(null);
  const [coordinates, setCoordinates] = useState('');
  const [name, setName] = useState('');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { isSaving, runSave } = useFormSave(coordinates !== '' || name !== '');
  const result = parseCoordinates(coordinates);

  const describeError = () => {
    if (result.status === 'valid') return null;
    if (result.status === 'outOfRange')
      return describeOutOfRange(result.field, t);
    return coordinates.trim() === ''
      ? t('Type or paste the coordinates.')
      : t(
          'These coordinates are not recognised. Type the latitude, then the longitude.',
        );
  };

  const saveDraft = () => {
    if (result.status !== 'valid') return setIsErrorShown(true);
    void runSave(() => saveWaypoint({ ...result.position, name }));
  };

  return (
    <Form>
      <TextField
        label={t('Coordinates')}
        hint={t('Latitude and longitude, UTM, MGRS or a map link.')}
        error={isErrorShown ? describeError() : null}
        placeholder="51.5, -0.12"
        value={coordinates}
        onChangeText={setCoordinates}
        onSubmitEditing={() => nameInputRef.current?.focus()}
        submitBehavior="submit"
        returnKeyType="next"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <TextField
        ref={nameInputRef}
        label={t('Name')}
        placeholder={t('Optional')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveDraft}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
      {/* The distance exposes a wrong sign or swapped values before they are saved. */}
      {result.status === 'valid' && (
        <WaypointCard
          waypoint={{
            ...result.position,
            id: 'draft',
            name: normalizeWaypointName(name) || t('New place'),
          }}
        />
      )}
      <Button label={t('Save')} isDisabled={isSaving} onPress={saveDraft} />
    </Form>
  );
};
