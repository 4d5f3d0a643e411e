import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useSetting } from '~/hooks/useSettings';
import { useTheme } from '~/hooks/useTheme';
import { getMaximum, type Hour } from '~/lib/weather/hours';
import type { ToZonedTime } from '~/lib/weather/zone';
import { TEXT_VARIANTS } from '~/util/theme';
import { formatTime } from '~/util/time';
import { Text } from '~/views/components/Text';

import {
  DETAIL_ROW_HEIGHT,
  HourColumn,
  type DetailField,
  type HourLayout,
} from './HourColumn';
import { useWeatherFormatter } from './useWeatherFormatter';

const COLUMN_WIDTH = 48;
/** Fits "10200 ft". */
const DETAILED_COLUMN_WIDTH = 58;
/** Keeps drizzle from filling the chart. */
const MIN_FULL_BAR_MM = 3;
const DETAIL_FIELDS: DetailField[] = ['visibilityM', 'freezingLevelM'];

function getLayout(
  hours: Hour[],
  isDetailed: boolean,
  fontScale: number,
): HourLayout {
  const maxAmountMm = getMaximum(hours.map(hour => hour.precipitationMm));

  return {
    columnWidth:
      (isDetailed ? DETAILED_COLUMN_WIDTH : COLUMN_WIDTH) * fontScale,
    fullBarMm: maxAmountMm ? Math.max(maxAmountMm, MIN_FULL_BAR_MM) : null,
    hasChanceRow: hours.some(hour => hour.precipitationPct),
    detailFields: DETAIL_FIELDS.filter(
      field => isDetailed && hours.some(hour => hour[field] !== null),
    ),
  };
}

/** Stays in view while the columns scroll under it. */
const DetailCaptions = ({ fields }: { fields: DetailField[] }) => {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const rowStyle = {
    height: DETAIL_ROW_HEIGHT * fontScale,
    paddingBottom: TEXT_VARIANTS.caption.lineHeight * fontScale,
  };

  return (
    <View aria-hidden style={styles.captions}>
      {fields.map(field => (
        <View key={field} style={[styles.caption, rowStyle]}>
          <Text variant="caption" weight="regular" color="textMuted">
            {field === 'visibilityM' ? t('Visibility') : t('Freezing level')}
          </Text>
        </View>
      ))}
    </View>
  );
};

interface Props {
  hours: Hour[];
  toZonedTime: ToZonedTime;
  /** Labels the first column "Now". */
  startsNow?: boolean;
  /** Adds the visibility and the freezing level. */
  isDetailed?: boolean;
  /** The column that is at the left edge at first. */
  initialIndex?: number;
}

/** One column for each hour. It fills the width of a card that has no horizontal padding. */
export const HourStrip = ({
  hours,
  toZonedTime,
  startsNow = false,
  isDetailed = false,
  initialIndex = 0,
}: Props) => {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const { formatWindSpeed } = useWeatherFormatter();
  const isImperial = useSetting('units') === 'imperial';
  const scrollView = useRef<ScrollView>(null);
  const layout = getLayout(hours, isDetailed, fontScale);

  const legend = [
    layout.fullBarMm !== null &&
      (isImperial ? t('Precipitation in inches') : t('Precipitation in mm')),
    layout.fullBarMm === null &&
      layout.hasChanceRow &&
      t('Chance of precipitation'),
    t('Wind and gusts in {{unit}}', { unit: formatWindSpeed(0).unit }),
  ];

  return (
    <>
      <View>
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.columns}
          onContentSizeChange={() =>
            scrollView.current?.scrollTo({
              x: initialIndex * layout.columnWidth,
              animated: false,
            })
          }
        >
          {hours.map((hour, index) => (
            <HourColumn
              key={hour.timeMs}
              hour={hour}
              layout={layout}
              time={
                index === 0 && startsNow
                  ? t('Now')
                  : formatTime(toZonedTime(hour.timeMs), 'time')
              }
            />
          ))}
        </ScrollView>
        <DetailCaptions fields={layout.detailFields} />
      </View>
      <Text
        variant="caption"
        weight="regular"
        color="textMuted"
        style={styles.legend}
      >
        {legend.filter(Boolean).join(' · ')}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  columns: { paddingHorizontal: 8 },
  captions: {
    position: 'absolute',
    left: 16,
    bottom: 0,
    pointerEvents: 'none',
  },
  caption: { justifyContent: 'flex-end' },
  legend: { marginTop: 8, paddingHorizontal: 16 },
});
