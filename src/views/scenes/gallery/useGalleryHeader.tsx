import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { PhotoPages } from '~/hooks/data/photos';
import { HeaderTextButton } from '~/views/components/Header';
import { IconButton } from '~/views/components/IconButton';

import type { GalleryActions } from './useGalleryActions';
import type { Selection } from './useSelection';

export const useGalleryHeader = (
  { photos, totalCount }: PhotoPages,
  selection: Selection,
  actions: GalleryActions,
) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const browsingOptions = {
    title: t('Gallery'),
    headerLeft: undefined,
    headerRight: () =>
      Boolean(photos?.length) && (
        <HeaderTextButton
          label={t('Select')}
          onPress={selection.startSelecting}
        />
      ),
  };

  const selectingOptions = {
    title: t('{{count}} selected', {
      count: selection.selectedCount,
    }),
    headerLeft: () => (
      <IconButton
        icon="close"
        label={t('Stop selecting')}
        color="onPrimary"
        onPress={selection.stopSelecting}
      />
    ),
    headerRight: () =>
      selection.selectedCount === totalCount ? (
        <HeaderTextButton
          label={t('Clear')}
          onPress={selection.clearSelection}
        />
      ) : (
        <HeaderTextButton label={t('Select all')} onPress={actions.selectAll} />
      ),
  };

  useLayoutEffect(() => {
    navigation.setOptions(
      selection.isSelecting ? selectingOptions : browsingOptions,
    );
  });
};
