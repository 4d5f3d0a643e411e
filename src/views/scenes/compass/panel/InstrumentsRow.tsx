import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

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

// These two widths hold at the default text size.
const PRESSURE_WIDTH = 104;
const MIN_SCREEN_WIDTH_FOR_ONE_ROW = 360;

/**
 * The columns align with Altitude and Speed, and wrap into halves where one row is too narrow. A width does not depend
 * on its value, so a changing number never shifts its neighbours.
 */
const useColumnStyle = (widthInOneRow: DimensionValue): ViewStyle => {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useTheme();

  return width >= MIN_SCREEN_WIDTH_FOR_ONE_ROW * fontScale
    ? { width: widthInOneRow }
    : { width: '50%', minWidth: PRESSURE_WIDTH * fontScale };
};

const CourseReading = () => {
  const { t } = useTranslation();
  const course = useAppSelector(selectCourse);

  return (
    <Reading
      label={t('Course')}
      value={course ? `${roundDirectionDeg(course.angleDeg)}°` : MISSING_VALUE}
      unit={course ? formatNorthSuffix(course.reference) : undefined}
      style={useColumnStyle('25%')}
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
      style={useColumnStyle('25%')}
    />
  );
};

const PressureReading = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { reading, trend } = usePressure();
  const style = useColumnStyle('33%');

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
      style={useColumnStyle('16.5%')}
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
