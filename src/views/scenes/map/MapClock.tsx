import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import { useTimeMs } from '~/hooks/useTimeMs';
import { MINUTE_MS } from '~/util/time';
import { Text } from '~/views/components/Text';

/** Two lines fill the header's fixed height at this factor. */
const MAX_FONT_SCALE = 1.15;

const MapClock = () => {
  const nowMs = useTimeMs(MINUTE_MS);
  const { formatLocalTime, formatGmtTime } = useTimeFormatter();
  const localDate = formatLocalTime(nowMs, 'weekdayDayMonth');
  const gmtDate = formatGmtTime(nowMs, 'weekdayDayMonth');
  const gmtTime = `${formatGmtTime(nowMs, 'time')} GMT`;
  const lineProps = {
    align: 'center',
    isTabular: true,
    numberOfLines: 1,
    maxFontScale: MAX_FONT_SCALE,
  } as const;

  return (
    <View accessible role="heading">
      <Text variant="title" color="onPrimary" {...lineProps}>
        {`${localDate} · ${formatLocalTime(nowMs, 'time')}`}
      </Text>
      <Text variant="caption" color="onPrimaryMuted" {...lineProps}>
        {gmtDate === localDate ? gmtTime : `${gmtDate} · ${gmtTime}`}
      </Text>
    </View>
  );
};

/** Puts the local date and time, and GMT, in the header. */
export const useClockHeader = () => {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: () => <MapClock /> });
  }, [navigation]);
};
