import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';

/** Runs one save at a time, and closes the form only when the save succeeds. */
export const useFormSave = (hasUnsavedText: boolean) => {
  const navigation = useAppNavigation();
  const closeAfterSave = useDiscardConfirmation(hasUnsavedText);
  const [isSaving, setIsSaving] = useState(false);

  const runSave = async (saveForm: () => Promise<boolean>) => {
    if (isSaving) return;

    // The keyboard would cover the toast that reports a failure.
    Keyboard.dismiss();
    setIsSaving(true);
    const isSaved = await saveForm();
    setIsSaving(false);
    if (isSaved && navigation.isFocused()) closeAfterSave();
  };

  return { isSaving, runSave };
};
