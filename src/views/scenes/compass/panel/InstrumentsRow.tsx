import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTemperatureC } from '~/hooks/useCurrentTemperatureC';
import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useHeadingValue } from '~/hooks/useHeading';
import { usePressure } from '~/hooks/usePressure';
import { useTheme } from '~/hooks/useTheme';
import { describePressureTrend } from '~/lib/pressure/describeTrend';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { formatNorthSuffix, roundDirectionDeg } from '~/util/direction';
import { formatNumber, MISSING_VALUE } from '~/util/units';
import { Reading } from '~/views/components/Reading';

import { selectCourse } from '../steering';

const TREND_ARROWS = { rising: '↑', falling: '↓', steady: '→' };

/** At 390 pt this aligns Pressure with Speed, in the row above. */
const LEFT_COLUMN_GROW = 1.55;

/** A column's width does not depend on its value, so a changing number never shifts its neighbours. */
const useColumnStyle = (widthAtDefaultTextSize: number, flexGrow = 1) => ({
  flexGrow,
  flexBasis: widthAtDefaultTextSize * useTheme().fontScale,
});

const CourseReading = () => {
  const { t } = useTranslation();
  const course = useAppSelector(selectCourse);

  return (
    <Reading
      label={t('Course')}
      value={course ? `${roundDirectionDeg(course.angleDeg)}°` : MISSING_VALUE}
      unit={course ? formatNorthSuffix(course.reference) : undefined}
      style={useColumnStyle(56, LEFT_COLUMN_GROW)}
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
      style={useColumnStyle(66, LEFT_COLUMN_GROW)}
    />
  );
};

const PressureReading = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { reading, trend } = usePressure();
  const style = useColumnStyle(104);

  return reading === 'unavailable' ? (
    <Reading
      label={t('Pressure')}
      value={t('No sensor')}
      isMuted
      style={style}
    />
  ) : (
    <Reading
      label={t('Pressure')}
      value={formatNumber(reading, 1, language)}
      trend={
        trend && reading !== null
          ? {
              arrow: TREND_ARROWS[trend.direction],
              description: describePressureTrend(trend, t, language),
            }
          : undefined
      }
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
      style={useColumnStyle(54, 0)}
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
    rowGap: 8,
    paddingTop: 6,
    paddingBottom: 5,
  },
});
