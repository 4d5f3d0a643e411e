import { useTranslation } from 'react-i18next';

import { useActionMenu, type MenuAction } from '~/hooks/useActionMenu';
import { useWaypoints } from '~/hooks/useWaypoints';
import { splitIntoExportParts } from '~/lib/waypoints/gpx/exportParts';
import { MAX_GPX_WAYPOINT_COUNT } from '~/lib/waypoints/gpx/types';
import type { Waypoint } from '~/lib/waypoints/types';
import { IconButton } from '~/views/components/IconButton';

interface Props {
  isDisabled: boolean;
  onImport: () => void;
  onExport: (waypoints: Waypoint[], partNumber: number | null) => void;
}

export const TransferButton = ({ isDisabled, onImport, onExport }: Props) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const { data: waypoints = [] } = useWaypoints();

  const openMenu = () => {
    const parts = splitIntoExportParts(waypoints);
    const isSplit = parts.length > 1;

    const exportAll: MenuAction = {
      label: t('Export GPX'),
      icon: 'share-outline',
      isDisabled: waypoints.length === 0,
      onPress: () => onExport(waypoints, null),
    };
    const exportParts = parts.map((part, index): MenuAction => ({
      label: t('Export file {{number}} of {{total}}', {
        number: index + 1,
        total: parts.length,
      }),
      icon: 'share-outline',
      onPress: () => onExport(part, index + 1),
    }));

    showMenu({
      title: t('Import and export'),
      message: isSplit
        ? t(
            'A file holds up to {{limit, number}} places. Export each file for a full backup.',
            { limit: MAX_GPX_WAYPOINT_COUNT },
          )
        : t('A GPX file backs up your places and opens in other apps.'),
      actions: [
        { label: t('Import GPX'), icon: 'download-outline', onPress: onImport },
        ...(isSplit ? exportParts : [exportAll]),
      ],
    });
  };

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('Import and export')}
      color="onPrimary"
      isDisabled={isDisabled}
      onPress={openMenu}
    />
  );
};
