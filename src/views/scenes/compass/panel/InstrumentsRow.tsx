import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTemperatureC } from '~/hooks/useCurrentTemperatureC';
import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useHeadingValue } from '~/hooks/useHeading';
import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { formatNorthSuffix, roundDirectionDeg } from '~/util/direction';
import { formatNumber, MISSING_VALUE } from '~/util/units';
import { Reading } from '~/views/components/Reading';

import { selectCourse } from '../steering';
import { usePressure } from '../usePressure';

/** A column's width does not depend on its value, so a changing number never shifts its neighbours. */
const useColumnStyle = (widthAtDefaultTextSize: number) => ({
  width: widthAtDefaultTextSize * useTheme().fontScale,
});

const CourseReading = () => {
  const { t } = useTranslation();
  const course = useAppSelector(selectCourse);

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
  const style = useColumnStyle(102);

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

export const InstrumentsRow = ({ feed }: { feed: HeadingFeed }) => (
  <View style={styles.row}>
    <CourseReading />
    <FieldReading feed={feed} />
    <PressureReading />
    <TemperatureReading />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
    paddingTop: 6,
    paddingBottom: 5,
  },
});
