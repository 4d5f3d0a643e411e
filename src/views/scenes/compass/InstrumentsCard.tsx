import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTemperatureC } from '~/hooks/useCurrentTemperatureC';
import {
  useLanguage,
  useTimeFormatter,
  useUnitFormatter,
} from '~/hooks/useFormatters';
import { useHeadingValue } from '~/hooks/useHeading';
import { useTheme } from '~/hooks/useTheme';
import { useTimeMs } from '~/hooks/useTimeMs';
import { roundDirectionDeg } from '~/lib/geo/angles';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { formatNorthSuffix } from '~/util/direction';
import { SECOND_MS } from '~/util/time';
import { formatNumber, MISSING_VALUE } from '~/util/units';
import { Card } from '~/views/components/Card';
import { Divider } from '~/views/components/Divider';
import { Reading } from '~/views/components/Reading';

import { useCourse } from './useCourse';
import { usePressure } from './usePressure';

/** A column's width does not depend on its value, so a changing number never shifts its neighbours. */
const useColumnStyle = (widthAtDefaultTextSize: number) => {
  const { fontScale } = useTheme();
  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: widthAtDefaultTextSize * fontScale,
  };
};

const CourseReading = () => {
  const { t } = useTranslation();
  const course = useCourse();

  return (
    <Reading
      label={t('Course')}
      value={course ? `${roundDirectionDeg(course.angleDeg)}°` : MISSING_VALUE}
      unit={course ? formatNorthSuffix(course.reference) : undefined}
      style={useColumnStyle(58)}
    />
  );
};

const FieldReading = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const value = useHeadingValue(feed, ({ estimate }) =>
    formatNumber(estimate?.fieldStrengthUt ?? null, 1, language),
  );

  return (
    <Reading
      label={t('Field')}
      value={value}
      unit="µT"
      style={useColumnStyle(70)}
    />
  );
};

const PressureReading = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const pressure = usePressure();
  const style = useColumnStyle(88);

  return pressure === 'unavailable' ? (
    <Reading
      label={t('Pressure')}
      value={t('No sensor')}
      isMuted
      style={style}
    />
  ) : (
    <Reading
      label={t('Pressure')}
      value={formatNumber(pressure, 1, language)}
      unit="hPa"
      style={style}
    />
  );
};

const TemperatureReading = () => {
  const { t } = useTranslation();
  const { formatTemperature } = useUnitFormatter();
  const tempC = useCurrentTemperatureC();

  return (
    <Reading
      label={t('Temp')}
      {...formatTemperature(tempC)}
      style={useColumnStyle(50)}
    />
  );
};

const ClockReadings = () => {
  const { t } = useTranslation();
  const { formatLocalTime, formatGmtTime } = useTimeFormatter();
  const nowMs = useTimeMs(SECOND_MS);
  const timeStyle = useColumnStyle(80);
  const dateStyle = useColumnStyle(104);

  return (
    <View style={styles.row}>
      <Reading
        label={t('Local')}
        value={formatLocalTime(nowMs, 'timeWithSeconds')}
        style={timeStyle}
      />
      <Reading
        label="GMT"
        value={formatGmtTime(nowMs, 'timeWithSeconds')}
        style={timeStyle}
      />
      <Reading
        label={t('Date · {{weekday}}', {
          weekday: formatLocalTime(nowMs, 'weekday'),
        })}
        value={formatLocalTime(nowMs, 'date')}
        style={dateStyle}
      />
    </View>
  );
};

export const InstrumentsCard = ({ feed }: { feed: HeadingFeed }) => (
  <Card style={styles.card}>
    <View style={styles.row}>
      <CourseReading />
      <FieldReading feed={feed} />
      <PressureReading />
      <TemperatureReading />
    </View>
    <Divider />
    <ClockReadings />
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
});
