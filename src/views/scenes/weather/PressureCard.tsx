import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import {
  describePressureChange,
  describePressureSource,
} from '~/lib/pressure/describeTrend';
import type { PressureReport } from '~/lib/pressure/report';
import { formatNumber } from '~/util/units';
import { Card } from '~/views/components/Card';
import { Reading } from '~/views/components/Reading';
import { Text } from '~/views/components/Text';

import { PressureChart } from './PressureChart';

const MIN_TEXT_WIDTH = 120;

interface Props {
  report: PressureReport;
  /** The forecast's value, shown beside the barometer's. */
  seaLevelHpa: number | null;
}

export const PressureCard = ({ report, seaLevelHpa }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fontScale } = useTheme();
  const { source, present, trend } = report;
  const isMeasured = source === 'barometer';

  return (
    <Card style={styles.card}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Reading
          label={isMeasured ? t('Pressure here') : t('Sea-level pressure')}
          value={formatNumber(
            present.pressureHpa,
            isMeasured ? 1 : 0,
            language,
          )}
          unit="hPa"
        />
        {trend && (
          <Text variant="secondary" weight="semibold" color="accent" isTabular>
            {describePressureChange(trend, t, language)}
          </Text>
        )}
        <Text variant="caption" weight="regular" color="textMuted">
          {isMeasured && !trend
            ? t('A trend needs 3 hours of readings at one height.')
            : describePressureSource(source, t)}
        </Text>
        {isMeasured && seaLevelHpa !== null && (
          <Text variant="caption" weight="regular" color="textMuted">
            {t('{{pressure}} hPa at sea level', {
              pressure: formatNumber(seaLevelHpa, 0, language),
            })}
          </Text>
        )}
      </View>
      <PressureChart report={report} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
