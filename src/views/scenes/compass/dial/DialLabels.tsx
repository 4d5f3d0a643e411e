import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { formatCompassPoint } from '~/util/direction';
import { Text } from '~/views/components/Text';

import { getDialPoint, type DialGeometry } from './geometry';
import { UprightItem } from './UprightItem';

const LABEL_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

interface Props {
  geometry: DialGeometry;
  headingDeg: SharedValue<number>;
}

export const DialLabels = ({ geometry, headingDeg }: Props) => {
  const { t } = useTranslation();

  return LABEL_ANGLES_DEG.map(angleDeg => (
    <UprightItem
      key={angleDeg}
      point={getDialPoint(geometry.center, geometry.labelRadius, angleDeg)}
      headingDeg={headingDeg}
    >
      {angleDeg % 90 === 0 ? (
        <Text
          variant="title"
          color={angleDeg === 0 ? 'deviation' : 'text'}
          style={styles.cardinal}
        >
          {formatCompassPoint(angleDeg, t)}
        </Text>
      ) : (
        <Text variant="caption" color="textMuted" maxFontScale={1.2}>
          {angleDeg}
        </Text>
      )}
    </UprightItem>
  ));
};

const styles = StyleSheet.create({
  cardinal: { fontSize: 20, lineHeight: 24 },
});
