import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import type { Waypoint } from '~/lib/waypoints/types';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';
import { PositionStatus } from '~/views/scenes/waypoints/PositionStatus';

export const OriginCard = ({ waypoint }: { waypoint?: Waypoint }) => {
  const { t } = useTranslation();
  const coordFormat = useSetting('coordFormat');

  return (
    <ListSection style={styles.section}>
      {waypoint ? (
        <ListRow
          label={t('From {{name}}', { name: waypoint.name })}
          description={formatCoordinatesForDisplay(waypoint, coordFormat)}
        />
      ) : (
        <>
          <ListRow
            label={t('From here')}
            description={t('To start from a saved place, open that place.')}
          />
          <PositionStatus />
        </>
      )}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  section: { marginHorizontal: 0 },
});
