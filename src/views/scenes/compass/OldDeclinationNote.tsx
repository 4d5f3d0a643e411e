import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { useTimeFormatter } from '~/hooks/useFormatters';
import { useTimeMs } from '~/hooks/useTimeMs';
import type { RootState } from '~/store';
import { useAppSelector } from '~/store/hooks';
import {
  selectDisplayNorth,
  selectOldDeclinationTimeMs,
} from '~/store/selectors';
import { MINUTE_MS } from '~/util/time';
import { Text } from '~/views/components/Text';

const selectIsDeclinationUsed = (state: RootState) =>
  selectDisplayNorth(state).reference === 'true' ||
  (state.target?.kind === 'bearing' && state.target.reference === 'true');

/** Dates the declination once it is over a day old, since the user may have travelled. */
export const OldDeclinationNote = ({
  style,
}: {
  style: StyleProp<TextStyle>;
}) => {
  const { t } = useTranslation();
  const { formatLocalTime } = useTimeFormatter();
  const nowMs = useTimeMs(MINUTE_MS);
  const timeMs = useAppSelector(state =>
    selectIsDeclinationUsed(state)
      ? selectOldDeclinationTimeMs(state, nowMs)
      : null,
  );
  if (timeMs === null) return null;

  return (
    <Text variant="caption" color="warning" style={style}>
      {t('Declination of {{date}}', { date: formatLocalTime(timeMs, 'date') })}
    </Text>
  );
};
