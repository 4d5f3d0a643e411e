import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { PHOTOS_QUERY_KEY, usePhotoStore } from '~/hooks/usePhotoStore';
import type { StackRoutes } from '~/views/navigation/routes';
import { MAX_NOTE_LENGTH } from '~/lib/photos/repository';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { Button } from '~/views/components/Button';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';

export const PhotoNoteEditorScene = ({
  route,
}: NativeStackScreenProps<StackRoutes, 'PhotoNoteEditor'>) => {
  const { photoId, note: storedNote } = route.params;
  const { t } = useTranslation();
  const { repository } = usePhotoStore();
  const queryClient = useQueryClient();
  const [text, setText] = useState(storedNote);
  const closeAfterSave = useDiscardConfirmation(text.trim() !== storedNote);
  const isTooLong = text.length > MAX_NOTE_LENGTH;

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => repository.updateNote(photoId, text),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY }),
  });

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
      <TextField
        label={t('Note on this photo')}
        placeholder={t('What does this photo show?')}
        hint={t('The note goes into exports. It does not change the image.')}
        error={describeError()}
        value={text}
        onChangeText={setText}
        multiline
        autoFocus
        style={styles.input}
      />
      <Button
        label={t('Save')}
        isDisabled={isTooLong || isPending}
        onPress={() => mutate(undefined, { onSuccess: closeAfterSave })}
      />
    </Form>
  );
};

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 200, textAlignVertical: 'top' },
});
