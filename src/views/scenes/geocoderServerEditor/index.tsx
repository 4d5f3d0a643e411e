import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { parseServerUrl } from '~/lib/settings/parseServerUrl';
import { DEFAULT_GEOCODER_URL } from '~/lib/settings/schema';
import { Button } from '~/views/components/Button';
import { Form } from '~/views/components/Form';
import { TextField } from '~/views/components/TextField';

export const GeocoderServerEditorScene = () => {
  const { t } = useTranslation();
  const storedUrl = useSetting('geocoderUrl');
  const changeSettings = useChangeSettings();
  const [text, setText] = useState(storedUrl);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const closeAfterSave = useDiscardConfirmation(text !== storedUrl);
  const url = parseServerUrl(text);

  const saveUrl = (geocoderUrl: string | null) => {
    if (geocoderUrl === null) return setIsErrorShown(true);
    changeSettings({ geocoderUrl });
    closeAfterSave();
  };

  return (
    <Form>
      <TextField
        label={t('Server address')}
        hint={t(
          'A Nominatim server. It receives your searches and the positions to name.',
        )}
        error={
          isErrorShown && url === null
            ? t('Type an address like https://nominatim.example.org.')
            : null
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => saveUrl(url)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('Save')} onPress={() => saveUrl(url)} />
      <Button
        variant="text"
        label={t('Use the OpenStreetMap server')}
        onPress={() => saveUrl(DEFAULT_GEOCODER_URL)}
      />
    </Form>
  );
};
