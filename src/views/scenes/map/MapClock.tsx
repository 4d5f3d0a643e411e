import { memo } from 'react';
import { View } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { useTimeMs } from '~/hooks/useTimeMs';
import { SCREEN_MARGIN } from '~/util/theme';
import { MINUTE_MS } from '~/util/time';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Text } from '~/views/components/Text';

import { getFloatingStyle, SEARCH_BAR_BOTTOM } from './layout';

const TEXT_PROPS = {
  variant: 'caption',
  isTabular: true,
  maxFontScale: MAX_BAR_FONT_SCALE,
} as const;

/** The local date and time, and GMT with its date where that differs. */
export const MapClock = memo(function MapClock() {
  const styles = useStyles();
  const nowMs = useTimeMs(MINUTE_MS);
  const { formatLocalTime, formatGmtTime } = useTimeFormatter();
  const isSameDate =
    formatGmtTime(nowMs, 'dayMonth') === formatLocalTime(nowMs, 'dayMonth');
  const gmtDate = isSameDate ? '' : `${formatGmtTime(nowMs, 'dayMonth')} `;

  return (
    <View style={styles.pill}>
      <Text {...TEXT_PROPS} testID="map-clock">
        {`${formatLocalTime(nowMs, 'weekdayDayMonth')} · `}
        <Text {...TEXT_PROPS} weight="semibold">
          {formatLocalTime(nowMs, 'time')}
        </Text>
        {` · ${gmtDate}${formatGmtTime(nowMs, 'time')} GMT`}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  pill: {
    ...getFloatingStyle(colors),
    alignSelf: 'flex-start',
    marginTop: SEARCH_BAR_BOTTOM + 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 14,
    pointerEvents: 'none',
  },
}));
