import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhotoAndNextId } from '~/hooks/data/photos';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { EmptyState } from '~/views/components/EmptyState';
import { Form } from '~/views/components/Form';
import { Skeleton } from '~/views/components/Skeleton';
import type { StackRoutes } from '~/views/navigation/routes';

import { NoteForm } from './NoteForm';

/** "Save and next" moves through the photos of `projectName`, or through all of them, from newer to older. */
export const PhotoNoteEditorScene = ({
  route,
}: NativeStackScreenProps<StackRoutes, 'PhotoNoteEditor'>) => {
  const { t } = useTranslation();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const { data, error, refetch } = usePhotoAndNextId(
    photoId,
    route.params.projectName ?? null,
  );

  if (data?.photo) {
    return (
      <NoteForm photo={data.photo} nextId={data.nextId} onNext={setPhotoId} />
    );
  }
  if (data || error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('The photos could not be read.')}
        message={describeStorageError(error, t)}
        action={{ label: t('Try again'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Form>
      <Skeleton height={144} />
      <Skeleton height={120} />
    </Form>
  );
};
