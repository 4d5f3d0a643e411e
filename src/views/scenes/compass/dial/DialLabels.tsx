import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatCompassPoint } from '~/util/direction';
import { Text } from '~/views/components/Text';

import { getDialPoint, type DialGeometry } from './geometry';
import type { ScreenAngle } from './rotation';
import { UprightItem } from './UprightItem';

const LABEL_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

interface Props {
  geometry: DialGeometry;
  northAngle: ScreenAngle;
}

export const DialLabels = ({ geometry, northAngle }: Props) => {
  const { t } = useTranslation();

  return LABEL_ANGLES_DEG.map(angleDeg => (
    <UprightItem
      key={angleDeg}
      point={getDialPoint(geometry.center, geometry.labelRadius, angleDeg)}
      layerAngle={northAngle}
    >
      {angleDeg % 90 === 0 ? (
        <Text
          variant="value"
          color={angleDeg === 0 ? 'deviation' : 'text'}
          maxFontScale={1}
          style={styles.cardinal}
        >
          {formatCompassPoint(angleDeg, t)}
        </Text>
      ) : (
        <Text
          variant="secondary"
          weight="medium"
          color="textMuted"
          maxFontScale={1}
        >
          {angleDeg}
        </Text>
      )}
    </UprightItem>
  ));
};

const styles = StyleSheet.create({
  cardinal: { fontSize: 21 },
});
