import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from './useActionMenu';

/** Asks before a form with unsaved text closes. Returns `closeAfterSave`, which closes without asking. */
export const useDiscardConfirmation = (hasUnsavedText: boolean) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    const close = () => navigation.dispatch(data.action);
    if (isSavedRef.current) return close();

    showMenu({
      title: t('Discard your changes?'),
      actions: [
        {
          label: t('Discard'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: close,
        },
      ],
    });
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
};
