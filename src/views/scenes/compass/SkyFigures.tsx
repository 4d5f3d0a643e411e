import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { formatDirection } from '~/util/direction';
import { formatNumber } from '~/util/units';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { useSkyBodies, type SkyBody } from './useSkyBodies';

const BodyFigures = ({ body }: { body: SkyBody }) => {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const language = useLanguage();
  const azimuth = formatDirection(body.azimuth);
  const elevation = `${formatNumber(body.elevationDeg, 0, language)}°`;
  const isSun = body.name === 'sun';

  return (
    <View
      accessible
      aria-label={
        isSun
          ? t('Sun: azimuth {{azimuth}}, elevation {{elevation}}', {
              azimuth,
              elevation,
            })
          : t('Moon: azimuth {{azimuth}}, elevation {{elevation}}', {
              azimuth,
              elevation,
            })
      }
      style={!isSun && styles.right}
    >
      <View style={styles.azimuth}>
        <Icon name={body.icon} size={12 * fontScale} color={body.name} />
        <Text variant="caption" color="textMuted" isTabular>
          {azimuth}
        </Text>
      </View>
      <Text variant="caption" weight="regular" color="textMuted" isTabular>
        {t('Elev. {{elevation}}', { elevation })}
      </Text>
    </View>
  );
};

/** The azimuth and elevation of the sun, on the left, and of the moon, on the right. */
export const SkyFigures = ({ style }: { style: StyleProp<ViewStyle> }) => {
  const bodies = useSkyBodies();
  if (bodies.length === 0) return null;

  return (
    <View style={[styles.row, style]}>
      {bodies.map(body => (
        <BodyFigures key={body.name} body={body} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  right: { alignItems: 'flex-end' },
  azimuth: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
