import { Fragment, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createTemperatureScale } from '~/lib/weather/temperatureScale';
import type { ToZonedTime } from '~/lib/weather/zone';
import { TRANSITION_DURATION_MS } from '~/util/theme';
import { Card } from '~/views/components/Card';
import { Divider } from '~/views/components/Divider';
import { Text } from '~/views/components/Text';

import { DayRow } from './DayRow';
import { HourStrip } from './HourStrip';
import type { Outlook } from './useWeather';

/** A later day opens at about 07:00. */
const MORNING_HOUR_INDEX = 7;

interface Props {
  outlook: Outlook;
  toZonedTime: ToZonedTime;
}

/** Memoized, because the scene also renders at each change in the state of a request. */
export const DaysCard = memo(function DaysCard({
  outlook: { days, present, isPresentForecast },
  toZonedTime,
}: Props) {
  const { t } = useTranslation();
  const [openDate, setOpenDate] = useState<string | null>(null);
  if (days.length === 0) return null;

  const getLevel = createTemperatureScale(
    days.flatMap(day => [day.minC, day.maxC]),
  );

  return (
    <Card style={styles.card}>
      {days.map(day => (
        <Fragment key={day.date}>
          <DayRow
            day={day}
            presentTempC={day.isToday ? present.tempC : null}
            getLevel={getLevel}
            isOpen={day.date === openDate}
            onPress={() => setOpenDate(day.date === openDate ? null : day.date)}
          />
          {day.date === openDate && (
            <Animated.View
              testID="dayHours"
              entering={FadeIn.duration(TRANSITION_DURATION_MS)}
              style={styles.hours}
            >
              <HourStrip
                hours={day.hours}
                toZonedTime={toZonedTime}
                startsNow={day.isToday && !isPresentForecast}
                isDetailed
                initialIndex={day.isToday ? 0 : MORNING_HOUR_INDEX}
              />
            </Animated.View>
          )}
          <View style={styles.inset}>
            <Divider />
          </View>
        </Fragment>
      ))}
      <Text
        variant="caption"
        weight="regular"
        color="textMuted"
        style={[styles.inset, styles.legend]}
      >
        {t('Chance of precipitation · Strongest gust')}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 4, paddingBottom: 12 },
  hours: { paddingTop: 4, paddingBottom: 12 },
  inset: { paddingHorizontal: 16 },
  legend: { marginTop: 8 },
});
