import { useTranslation } from 'react-i18next';

import { useTimeFormatter, useUnitFormatter } from '~/hooks/useFormatters';
import { useLocationSharing } from '~/hooks/useLocationSharing';
import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import type { Waypoint } from '~/lib/waypoints/types';
import { joinMeasurement } from '~/util/units';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';

export const FactsSection = ({ waypoint }: { waypoint: Waypoint }) => {
  const { t } = useTranslation();
  const coordFormat = useSetting('coordFormat');
  const { formatAltitude, formatAccuracy } = useUnitFormatter();
  const { formatLocalTime } = useTimeFormatter();
  const { copyLocation } = useLocationSharing();
  const { altM, accuracyM, createdAt } = waypoint;
  const createdAtMs = Date.parse(createdAt);

  return (
    <ListSection>
      <ListRow
        label={formatCoordinatesForDisplay(waypoint, coordFormat)}
        description={t('Tap to copy')}
        icon="copy-outline"
        onPress={() => copyLocation({ kind: 'point', position: waypoint })}
      />
      <ListRow
        label={t('Height')}
        value={joinMeasurement(formatAltitude(altM))}
      />
      <ListRow
        label={t('Accuracy')}
        value={
          accuracyM === null ? t('Not measured') : formatAccuracy(accuracyM)
        }
      />
      <ListRow
        label={t('Date')}
        value={`${formatLocalTime(createdAtMs, 'date')} ${formatLocalTime(createdAtMs, 'time')}`}
      />
    </ListSection>
  );
};
