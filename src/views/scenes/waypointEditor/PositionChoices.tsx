import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import type { Position } from '~/lib/geo/types';
import { Card } from '~/views/components/Card';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';
import { PointSummary } from '~/views/scenes/waypoints/PointSummary';
import { PositionStatus } from '~/views/scenes/waypoints/PositionStatus';

interface Props {
  positions: Position[];
  chosen: Position | null;
  onChoose: (position: Position) => void;
}

/** Degrees show the hemisphere, which is what the readings of one text differ in. */
export const PositionChoices = ({ positions, chosen, onChoose }: Props) => {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" style={styles.group}>
      <Text variant="secondary" weight="medium">
        {t('This can mean more than one position. Choose the right one.')}
      </Text>
      <Card style={styles.card}>
        {positions.map((position, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-checked={position === chosen}
            onPress={() => onChoose(position)}
          >
            <PointSummary
              point={position}
              title={formatCoordinates(position, 'DDM')}
              detail={formatCoordinates(position, 'DD')}
              isChecked={position === chosen}
            />
          </Touchable>
        ))}
        <PositionStatus />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: 8 },
  card: { paddingHorizontal: 0, paddingVertical: 0 },
});
