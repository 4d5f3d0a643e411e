import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNextCaptureNumber } from '~/hooks/data/captures';
import { usePhotoProjects } from '~/hooks/data/photos';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import {
  matchProjectName,
  MAX_PROJECT_NAME_LENGTH,
  normalizeProjectName,
} from '~/lib/photos/projectName';
import { Banner } from '~/views/components/Banner';
import { Button } from '~/views/components/Button';
import { EarlierProjects } from '~/views/components/EarlierProjects';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';

export const ProjectEditorScene = () => {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const stampFields = useSetting('stampFields');
  const { data: projects = [] } = usePhotoProjects();
  const [currentName] = useState(useSetting('projectName'));
  const [text, setText] = useState(currentName ?? '');

  const typedName = normalizeProjectName(text);
  const name =
    typedName &&
    matchProjectName(
      typedName,
      projects.map(project => project.projectName),
    );
  const isTooLong = name !== null && name.length > MAX_PROJECT_NAME_LENGTH;
  const nextNumber = useNextCaptureNumber(name);
  const closeAfterSave = useDiscardConfirmation(name !== currentName);

  const saveProject = (projectName: string | null) => {
    changeSettings({ projectName });
    closeAfterSave();
  };

  const saveTypedProject = () => {
    if (!isTooLong) saveProject(name);
  };

  return (
    <Form>
      {!stampFields.includes('project') && (
        <Banner
          icon="eye-off-outline"
          title={t('The project stamp is off')}
          message={t('Until it is on, photos get no project or number.')}
          action={{
            label: t('Turn on'),
            onPress: () =>
              changeSettings({ stampFields: [...stampFields, 'project'] }),
          }}
        />
      )}
      <TextField
        label={t('Project name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTypedProject}
        placeholder={t('Such as Harbour wall survey')}
        hint={
          nextNumber !== null && nextNumber > 1
            ? t('The next photo will be number {{number}}.', {
                number: nextNumber,
              })
            : t('Each photo is stamped with this name and its own number.')
        }
        error={
          isTooLong
            ? t('Use at most {{max}} characters.', {
                max: MAX_PROJECT_NAME_LENGTH,
              })
            : null
        }
        returnKeyType="done"
        autoFocus={currentName === null}
        selectTextOnFocus
      />
      <Button label={t('Save')} onPress={saveTypedProject} />
      {currentName !== null && (
        <Button
          variant="secondary"
          label={t('Continue without a project')}
          onPress={() => saveProject(null)}
        />
      )}
      <EarlierProjects
        projects={projects}
        currentName={currentName}
        filterText={name === currentName ? null : name}
        onSelect={saveProject}
      />
    </Form>
  );
};
