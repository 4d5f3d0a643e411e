import { useTranslation } from 'react-i18next';

import { useExportGpx } from '~/hooks/data/gpx';
import { useDeleteTrack } from '~/hooks/data/tracks';
import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { Track } from '~/lib/tracks/types';
import { ExportMenuButton } from '~/views/scenes/tracks/ExportMenuButton';

export const TrackMenuButton = ({ track }: { track: Track }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const { exportGpx } = useExportGpx();
  const { mutate: deleteTrack } = useDeleteTrack();

  const openMenu = () =>
    showMenu({
      title: track.name,
      actions: [
        {
          label: t('Rename'),
          icon: 'pencil-outline',
          onPress: () =>
            navigation.navigate('TrackEditor', {
              trackId: track.id,
              name: track.name,
            }),
        },
        {
          label: t('Export GPX'),
          icon: 'share-outline',
          onPress: () => exportGpx({ tracks: [track], title: track.name }),
        },
        {
          label: t('Delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            deleteTrack(track, { onSuccess: () => navigation.goBack() }),
        },
      ],
    });

  return <ExportMenuButton label={t('More')} onPress={openMenu} />;
};
