import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeMs } from '~/hooks/useTimeMs';
import type { TrackTarget, WaypointTarget } from '~/lib/settings/target';
import { getRecentMarkAgeMs } from '~/lib/waypoints/guidance';
import { formatDuration } from '~/util/duration';
import { SECOND_MS } from '~/util/time';
import { Text } from '~/views/components/Text';

const MarkAge = ({ target }: { target: WaypointTarget }) => {
  const { t } = useTranslation();
  const ageMs = getRecentMarkAgeMs(target, useTimeMs(SECOND_MS));
  if (ageMs === null) return null;

  const duration = formatDuration(ageMs / SECOND_MS, t);
  return (
    <Text variant="secondary" color="textMuted" isTabular>
      {`· ${t('{{duration}} ago', { duration })}`}
    </Text>
  );
};

export const DestinationName = ({
  target,
}: {
  target: WaypointTarget | TrackTarget;
}) => (
  <View style={styles.row}>
    <Text
      variant="secondary"
      color="textMuted"
      numberOfLines={1}
      style={styles.name}
    >
      {target.name}
    </Text>
    {target.kind === 'waypoint' && <MarkAge target={target} />}
  </View>
);

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: 4 },
  name: { flexShrink: 1 },
});
