import { StyleSheet, View } from 'react-native';

import type { Waypoint } from '~/lib/waypoints/types';
import { SCREEN_MARGIN } from '~/util/theme';
import { Card } from '~/views/components/Card';
import { Divider } from '~/views/components/Divider';
import { Text } from '~/views/components/Text';
import { DirectionBadge } from '~/views/scenes/waypoints/DirectionBadge';
import { PositionStatus } from '~/views/scenes/waypoints/PositionStatus';
import { useRelativePosition } from '~/views/scenes/waypoints/useRelativePosition';

const WayThere = ({ waypoint }: { waypoint: Waypoint }) => {
  const relative = useRelativePosition(waypoint);

  return (
    <View testID="wayThere" style={styles.way}>
      <DirectionBadge {...relative} size={56} />
      <View style={styles.figures}>
        <Text
          variant="value"
          color={relative.isReliable ? 'text' : 'textMuted'}
          isTabular
        >
          {relative.distance}
        </Text>
        <Text color="textMuted" isTabular>
          {[relative.bearing, relative.heightDifference]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </View>
  );
};

export const OverviewCard = ({ waypoint }: { waypoint: Waypoint }) => (
  <Card style={styles.card}>
    <View style={styles.content}>
      <View style={styles.labels}>
        <Text variant="value" role="heading" selectable>
          {waypoint.name}
        </Text>
        {waypoint.note !== '' && <Text selectable>{waypoint.note}</Text>}
      </View>
      <Divider />
      <WayThere waypoint={waypoint} />
    </View>
    <PositionStatus />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  content: { gap: 12, paddingHorizontal: 16, paddingTop: 16 },
  labels: { gap: 4 },
  way: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  figures: { flex: 1 },
});
