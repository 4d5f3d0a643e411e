import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMovePhotos, usePhotoProjects } from '~/hooks/data/photos';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import {
  MAX_PROJECT_NAME_LENGTH,
  normalizeProjectName,
} from '~/lib/photos/projectName';
import { Banner } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';
import { EarlierProjects } from '~/views/components/EarlierProjects';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';
import type { StackRoutes } from '~/views/navigation/routes';

export const PhotoMoveScene = ({
  route,
}: NativeStackScreenProps<StackRoutes, 'PhotoMove'>) => {
  const { photoIds } = route.params;
  const { t } = useTranslation();
  const { data: projects = [] } = usePhotoProjects();
  const { mutate, isPending } = useMovePhotos();
  const [text, setText] = useState('');
  const name = normalizeProjectName(text);
  const isTooLong = name !== null && name.length > MAX_PROJECT_NAME_LENGTH;
  const closeAfterSave = useDiscardConfirmation(name !== null);
  const canMove = name !== null && !isTooLong && !isPending;

  const movePhotos = (projectName: string | null) =>
    mutate({ ids: photoIds, projectName }, { onSuccess: closeAfterSave });

  return (
    <Form>
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        title={t('The image and its stamp do not change')}
        message={t(
          'Each photo gets the project’s next number in Gallery and in exports. Its stamp still shows what it was taken with.',
        )}
        maxFontScale={1.4}
        style={styles.banner}
      />
      <TextField
        label={t('Project name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => canMove && movePhotos(name)}
        placeholder={t('Such as Harbour wall survey')}
        error={
          isTooLong
            ? t('Use at most {{max}} characters.', {
                max: MAX_PROJECT_NAME_LENGTH,
              })
            : null
        }
        returnKeyType="done"
      />
      <Button
        label={t('Move {{count}} photos', { count: photoIds.length })}
        isDisabled={!canMove}
        onPress={() => movePhotos(name)}
      />
      <EarlierProjects
        projects={projects}
        currentName={name}
        filterText={
          projects.some(({ projectName }) => projectName === name) ? null : name
        }
        onSelect={setText}
      />
      <Button
        variant="text"
        label={t('Remove from project')}
        isDisabled={isPending}
        onPress={() => movePhotos(null)}
      />
    </Form>
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: 6 },
});
