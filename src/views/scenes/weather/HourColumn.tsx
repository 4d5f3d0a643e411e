import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import type { Hour } from '~/lib/weather/hours';
import { describeWeather } from '~/lib/weather/weatherCodes';
import { TEXT_VARIANTS } from '~/util/theme';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import { GustBadge } from './GustBadge';
import { useConditionReadings } from './useConditionReadings';
import { useWeatherFormatter } from './useWeatherFormatter';
import { WeatherIcon } from './WeatherIcon';
import { WindArrow } from './WindArrow';

const LINE_HEIGHT = TEXT_VARIANTS.caption.lineHeight;
const MAX_BAR_HEIGHT = 28;
const MIN_BAR_HEIGHT = 2;
/** A detail's value, and above it the room for the caption that the strip draws. */
export const DETAIL_ROW_HEIGHT = 2 * LINE_HEIGHT + 8;

export type DetailField = 'visibilityM' | 'freezingLevelM';

/** What the columns of one strip share, so that their rows align. */
export interface HourLayout {
  columnWidth: number;
  /** The amount that fills a bar, or null if no hour has any. */
  fullBarMm: number | null;
  hasChanceRow: boolean;
  detailFields: DetailField[];
}

/** Keeps its height while empty. */
const Row = ({ height, children }: { height: number; children: ReactNode }) => {
  const styles = useStyles();
  const { fontScale } = useTheme();

  return (
    <View style={[styles.row, { height: height * fontScale }]}>{children}</View>
  );
};

interface RainBarProps {
  amountMm: number;
  fullBarMm: number;
}

const RainBar = ({ amountMm, fullBarMm }: RainBarProps) => {
  const styles = useStyles();
  const { formatPrecipitation } = useWeatherFormatter();
  const height = (MAX_BAR_HEIGHT * amountMm) / fullBarMm;

  return (
    <>
      <Text variant="caption" color="accent" isTabular>
        {formatPrecipitation(amountMm).value}
      </Text>
      <View
        style={[styles.bar, { height: Math.max(height, MIN_BAR_HEIGHT) }]}
      />
    </>
  );
};

const useHourLabel = (hour: Hour, time: string, layout: HourLayout) => {
  const { t } = useTranslation();
  const { formatDegrees, formatPrecipitation } = useWeatherFormatter();
  const { describeReadings } = useConditionReadings();
  const { tempC, code, precipitationMm } = hour;
  const { windMs, gustMs, windDirDeg, precipitationPct } = hour;
  const details = layout.detailFields.map(field => [field, hour[field]]);

  return [
    time,
    tempC !== null && formatDegrees(tempC),
    code !== null && describeWeather(code, t),
    precipitationMm && joinMeasurement(formatPrecipitation(precipitationMm)),
    ...describeReadings({
      windMs,
      gustMs,
      windDirDeg,
      precipitationPct,
      ...Object.fromEntries(details),
    }),
  ]
    .filter(Boolean)
    .join('. ');
};

interface Props {
  hour: Hour;
  time: string;
  layout: HourLayout;
}

export const HourColumn = ({ hour, time, layout }: Props) => {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const formatter = useWeatherFormatter();
  const label = useHourLabel(hour, time, layout);
  const { tempC, precipitationMm, precipitationPct, windMs, gustMs } = hour;
  const { columnWidth, fullBarMm, hasChanceRow, detailFields } = layout;

  const formatDetail = (field: DetailField) => {
    const valueM = hour[field];
    if (valueM === null) return null;
    return field === 'visibilityM'
      ? joinMeasurement(formatter.formatVisibility(valueM))
      : formatter.formatHeight(valueM);
  };

  return (
    <View
      accessible
      aria-label={label}
      testID="hour"
      style={[styles.column, { width: columnWidth }]}
    >
      <Text variant="secondary" color="textMuted" numberOfLines={1} isTabular>
        {time}
      </Text>
      <WeatherIcon code={hour.code} isDay={hour.isDay} size={32} />
      <Row height={TEXT_VARIANTS.body.lineHeight}>
        <Text weight="semibold" numberOfLines={1} isTabular>
          {tempC !== null && formatter.formatDegrees(tempC)}
        </Text>
      </Row>
      {fullBarMm !== null && (
        <View
          style={[
            styles.row,
            { height: MAX_BAR_HEIGHT + LINE_HEIGHT * fontScale },
          ]}
        >
          {precipitationMm ? (
            <RainBar amountMm={precipitationMm} fullBarMm={fullBarMm} />
          ) : null}
        </View>
      )}
      <View style={[styles.baseline, fullBarMm === null && styles.spaced]} />
      {hasChanceRow && (
        <Row height={LINE_HEIGHT + 2}>
          <Text variant="caption" color="accent" isTabular>
            {precipitationPct
              ? formatter.formatPercent(precipitationPct)
              : null}
          </Text>
        </Row>
      )}
      <Row height={LINE_HEIGHT + 4}>
        <View style={styles.wind}>
          <WindArrow windDirDeg={hour.windDirDeg} size={13} />
          <Text variant="caption" isTabular>
            {windMs !== null && formatter.formatWindSpeed(windMs).value}
          </Text>
        </View>
      </Row>
      <Row height={LINE_HEIGHT + 9}>
        {gustMs !== null && (
          <GustBadge
            gustMs={gustMs}
            text={formatter.formatWindSpeed(gustMs).value}
          />
        )}
      </Row>
      {detailFields.map(field => (
        <Row key={field} height={DETAIL_ROW_HEIGHT}>
          <Text variant="caption" numberOfLines={1} isTabular>
            {formatDetail(field)}
          </Text>
        </Row>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  column: { alignItems: 'center' },
  row: { alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: 28,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.cold,
  },
  baseline: { alignSelf: 'stretch', height: 1, backgroundColor: colors.border },
  spaced: { marginTop: 8 },
  wind: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
