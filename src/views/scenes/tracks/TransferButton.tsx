import { useTranslation } from 'react-i18next';

import { useExportGpx } from '~/hooks/data/gpx';
import { useTracks } from '~/hooks/data/tracks';
import { useWaypoints } from '~/hooks/data/waypoints';
import { useActionMenu, type MenuAction } from '~/hooks/useActionMenu';
import { splitIntoExportParts } from '~/lib/gpx/exportParts';

import { ExportMenuButton } from './ExportMenuButton';
import { useStartImport } from './useStartImport';

const BACKUP_TITLE = 'northmark-backup';

/** The header button of Places: import and backup, after the scene's own `actions`. */
export const TransferButton = ({
  actions = [],
}: {
  actions?: MenuAction[];
}) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const startImport = useStartImport();
  const { exportGpx } = useExportGpx();
  const { data: waypoints } = useWaypoints();
  const { data: tracks } = useTracks();

  const openMenu = () => {
    // A backup without one of the lists would look complete.
    const parts =
      waypoints && tracks ? splitIntoExportParts({ waypoints, tracks }) : [];
    const isSplit = parts.length > 1;

    const exportAll: MenuAction = {
      label: t('Export all as GPX'),
      icon: 'share-outline',
      isDisabled: parts.length === 0,
      onPress: () => exportGpx({ waypoints, tracks, title: BACKUP_TITLE }),
    };
    const exportParts = parts.map((part, index): MenuAction => ({
      label: t('Export file {{number}} of {{total}}', {
        number: index + 1,
        total: parts.length,
      }),
      icon: 'share-outline',
      onPress: () =>
        exportGpx({ ...part, title: `${BACKUP_TITLE}-part${index + 1}` }),
    }));

    showMenu({
      message: isSplit
        ? t(
            'Your places and tracks need several files. Export each one for a full backup.',
          )
        : t(
            'A GPX file backs up your places and tracks, and opens in other apps.',
          ),
      actions: [
        ...actions,
        {
          label: t('Import GPX'),
          icon: 'download-outline',
          onPress: startImport,
        },
        ...(isSplit ? exportParts : [exportAll]),
      ],
    });
  };

  return (
    <ExportMenuButton
      label={actions.length > 0 ? t('More') : t('Import and export')}
      onPress={openMenu}
    />
  );
};
