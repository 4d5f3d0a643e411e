import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useTimeFormatter } from '~/hooks/useFormatters';
import { useTimeMs } from '~/hooks/useTimeMs';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { DAY_MS, formatTime, MINUTE_MS } from '~/util/time';
import { IconButton } from '~/views/components/IconButton';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { SelectionMark } from './SelectionMark';
import type { GalleryActions } from './useGalleryActions';
import type { Selection } from './useSelection';

const useDayName = (localDate: string) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatLocalTime } = useTimeFormatter();
  const today = formatLocalTime(useTimeMs(MINUTE_MS), 'isoDate');

  // Both dates parse as midnight UTC, so daylight saving does not affect their difference.
  const timeMs = Date.parse(localDate);
  const ageMs = Date.parse(today) - timeMs;
  if (ageMs === 0) return t('Today');
  if (ageMs === DAY_MS) return t('Yesterday');

  const isThisYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatTime(
    { timeMs, utcOffsetMinutes: 0 },
    isThisYear ? 'weekdayDayMonth' : 'weekdayDate',
    language,
  );
};

interface Props {
  localDate: string;
  /** undefined until the photos are counted. */
  photoCount: number | undefined;
  selection: Selection;
  actions: GalleryActions;
}

export const DayHeader = ({
  localDate,
  photoCount,
  selection,
  actions,
}: Props) => {
  const { t } = useTranslation();
  const day = useDayName(localDate);
  const isSelected = selection.countSelectedOnDay(localDate) === photoCount;

  return (
    <View style={styles.header}>
      <Text
        variant="secondary"
        weight="semibold"
        color="textMuted"
        role="heading"
        maxFontScale={1.4}
        style={styles.title}
      >
        {photoCount === undefined
          ? day
          : t('{{day}} · {{count}} photos', {
              day,
              count: photoCount,
            })}
      </Text>
      {selection.isSelecting ? (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('Select day: {{day}}', { day })}
          onPress={() =>
            isSelected
              ? actions.deselectDay(localDate)
              : actions.selectDay(localDate)
          }
          style={styles.checkbox}
        >
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      ) : (
        <IconButton
          icon="share-outline"
          label={t('Export day: {{day}}', { day })}
          onPress={() => actions.exportDay(localDate)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingLeft: 16,
    paddingRight: 4,
  },
  title: { flex: 1, paddingVertical: 4 },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
