import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { MAX_NAME_LENGTH, normalizeWaypointName } from '~/lib/waypoints/name';
import { MAX_NOTE_LENGTH, normalizeWaypointNote } from '~/lib/waypoints/note';
import type { Waypoint } from '~/lib/waypoints/types';
import { Button } from '~/views/components/Button';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';
import { PointPreview } from '~/views/scenes/waypoints/PointPreview';

import { PositionChoices } from './PositionChoices';
import { useCoordinatesField } from './useCoordinatesField';
import { useHeightField } from './useHeightField';

// The numeric keypad of iOS has no minus sign.
const HEIGHT_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  /** Without one, the form adds a waypoint. */
  waypoint?: Waypoint;
  isRenaming?: boolean;
  isPending: boolean;
  onSave: (
    values: Omit<Waypoint, 'id' | 'createdAt'>,
    options: { onSuccess: () => void },
  ) => void;
}

export const WaypointForm = ({
  waypoint,
  isRenaming = false,
  isPending,
  onSave,
}: Props) => {
  const { t } = useTranslation();
  const { formatAccuracy } = useUnitFormatter();
  const stored = waypoint ?? {
    name: '',
    note: '',
    altM: null,
    accuracyM: null,
  };
  const [name, setName] = useState(stored.name);
  const [note, setNote] = useState(stored.note);
  const coordinates = useCoordinatesField(waypoint);
  const height = useHeightField(stored.altM);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const closeAfterSave = useDiscardConfirmation(
    name !== stored.name ||
      note !== stored.note ||
      coordinates.isChanged ||
      height.isChanged,
  );

  const { position, choices } = coordinates;
  const nameError =
    waypoint && normalizeWaypointName(name) === '' ? t('Type a name.') : null;
  const coordinatesHint =
    coordinates.isChanged && stored.accuracyM !== null
      ? t('Changed coordinates lose the measured accuracy of {{accuracy}}.', {
          accuracy: formatAccuracy(stored.accuracyM),
        })
      : t('Latitude and longitude, a grid reference or a map link.');

  const saveForm = () => {
    // The keyboard would cover an error, or the toast that reports a failure.
    Keyboard.dismiss();
    if (!position || nameError || height.error) return setAreErrorsShown(true);
    if (isPending) return;

    const values = {
      name: normalizeWaypointName(name),
      lat: position.lat,
      lon: position.lon,
      altM: height.altM,
      note: normalizeWaypointNote(note),
      accuracyM: coordinates.isChanged ? null : stored.accuracyM,
    };
    onSave(values, { onSuccess: closeAfterSave });
  };

  return (
    <Form>
      <TextField
        label={t('Name')}
        error={areErrorsShown ? nameError : null}
        placeholder={waypoint ? undefined : t('Optional')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={waypoint && saveForm}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        autoFocus={isRenaming}
        selectTextOnFocus={isRenaming}
      />
      <TextField
        label={t('Coordinates')}
        hint={coordinatesHint}
        error={areErrorsShown ? coordinates.error : null}
        placeholder="51.5, -0.12"
        value={coordinates.text}
        onChangeText={coordinates.changeText}
        returnKeyType="done"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!waypoint}
      />
      {choices.length > 0 ? (
        <PositionChoices
          positions={choices}
          chosen={position}
          onChoose={coordinates.choosePosition}
        />
      ) : (
        coordinates.isChanged &&
        position && <PointPreview position={position} name={name} />
      )}
      <TextField
        label={`${t('Height')} (${height.unit.symbol})`}
        error={areErrorsShown ? height.error : null}
        placeholder={t('Optional')}
        value={height.text}
        onChangeText={height.setText}
        keyboardType={HEIGHT_KEYBOARD}
        returnKeyType="done"
      />
      <TextField
        label={t('Note')}
        placeholder={t('Optional')}
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        style={styles.note}
      />
      <Button label={t('Save')} isDisabled={isPending} onPress={saveForm} />
    </Form>
  );
};

const styles = StyleSheet.create({
  note: { minHeight: 96, textAlignVertical: 'top' },
});
