import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSavePhotoNote } from '~/hooks/data/photos';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { MAX_NOTE_LENGTH } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';

import { PhotoPreview } from './PhotoPreview';

interface Props {
  photo: Photo;
  nextId: string | null;
  onNext: (photoId: string) => void;
}

/** It stays mounted from photo to photo, so the keyboard stays open. */
export const NoteForm = ({ photo, nextId, onNext }: Props) => {
  const { t } = useTranslation();
  const { mutate: saveNote, isPending, error } = useSavePhotoNote();
  const [draft, setDraft] = useState<Pick<Photo, 'id' | 'note'> | null>(null);
  const text = draft?.id === photo.id ? draft.note : photo.note;
  const closeAfterSave = useDiscardConfirmation(text.trim() !== photo.note);
  const isTooLong = text.length > MAX_NOTE_LENGTH;

  const saveText = (onSuccess: () => void) =>
    saveNote({ id: photo.id, note: text }, { onSuccess });

  const describeError = () => {
    if (isTooLong) {
      return t('A note can have {{max}} characters. This one has {{length}}.', {
        max: MAX_NOTE_LENGTH,
        length: text.length,
      });
    }
    return (
      error &&
      `${t('The note could not be saved.')} ${describeStorageError(error, t)}`
    );
  };

  return (
    <Form>
      <PhotoPreview photo={photo} />
      <TextField
        label={t('Note on this photo')}
        placeholder={t('What does this photo show?')}
        hint={t('The note goes into exports. It does not change the image.')}
        error={describeError()}
        value={text}
        onChangeText={note => setDraft({ id: photo.id, note })}
        multiline
        autoFocus
        style={styles.input}
      />
      <ButtonRow>
        {nextId !== null && (
          <Button
            variant="secondary"
            label={t('Save and next')}
            isDisabled={isTooLong || isPending}
            onPress={() => saveText(() => onNext(nextId))}
          />
        )}
        <Button
          label={t('Save')}
          isDisabled={isTooLong || isPending}
          onPress={() => saveText(closeAfterSave)}
        />
      </ButtonRow>
    </Form>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
});
