import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnPhotosMoved, usePhotoPages } from '~/hooks/data/photos';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { describeStorageError } from '~/lib/storage/describeStorageError';
import { Banner } from '~/views/components/Banner';
import { EmptyState } from '~/views/components/EmptyState';

import { GallerySkeleton } from './GallerySkeleton';
import { PhotoGrid } from './PhotoGrid';
import { ProjectFilter } from './ProjectFilter';
import { SelectionBar } from './SelectionBar';
import { useGalleryActions } from './useGalleryActions';
import { useGalleryHeader } from './useGalleryHeader';
import { useProjectFilter } from './useProjectFilter';
import { useSelection } from './useSelection';

export const GalleryScene = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { projectNames, projectName, setProjectName } = useProjectFilter();
  const pages = usePhotoPages(projectName);
  const selection = useSelection();
  const actions = useGalleryActions(projectName, selection);
  useGalleryHeader(pages, selection, actions);
  useOnPhotosMoved(selection.stopSelecting);

  const { photos, error } = pages;
  const failure = error && {
    icon: 'alert-circle-outline' as const,
    title: t('The photos could not be read.'),
    message: describeStorageError(error, t),
    action: { label: t('Try again'), onPress: pages.reloadPhotos },
  };

  const changeProject = (name: string | null) => {
    // A photo that the filter hides must not be deleted or exported with the visible ones.
    selection.clearSelection();
    setProjectName(name);
  };

  const renderPhotos = () => {
    if (!photos?.length && failure) return <EmptyState {...failure} />;
    if (!photos) return <GallerySkeleton />;
    if (photos.length === 0) {
      return (
        <EmptyState
          icon="images-outline"
          title={t('No photos yet – take one from the Camera tab.')}
          action={{
            label: t('Open camera'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Camera' }, { pop: true }),
          }}
        />
      );
    }
    return (
      <>
        {failure && <Banner {...failure} style={styles.banner} />}
        <PhotoGrid
          key={projectName}
          photos={photos}
          pages={pages}
          selection={selection}
          actions={actions}
        />
      </>
    );
  };

  return (
    <>
      {projectNames.length > 0 && (
        <ProjectFilter
          projectNames={projectNames}
          projectName={projectName}
          onChange={changeProject}
          onExport={actions.exportProject}
        />
      )}
      <View style={styles.photos}>{renderPhotos()}</View>
      {selection.isSelecting && (
        <SelectionBar selection={selection} actions={actions} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  photos: { flex: 1, overflow: 'hidden' },
  banner: { margin: 12 },
});
