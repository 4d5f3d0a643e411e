import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLanguage, useTimeFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { useTimeMs } from '~/hooks/useTimeMs';
import type { RootState } from '~/store';
import { useAppSelector } from '~/store/hooks';
import {
  selectDisplayNorth,
  selectOldDeclinationTimeMs,
} from '~/store/selectors';
import { formatDirection } from '~/util/direction';
import { MINUTE_MS } from '~/util/time';
import { formatNumber } from '~/util/units';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { CONTENT_MARGIN } from './layout';
import { useSkyBodies, type SkyBody } from './useSkyBodies';

/** Wraps the text, so that it fits the corner beside the ring. */
const DECLINATION_WIDTH = 92;

const SkyFigures = ({ body }: { body: SkyBody }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const azimuth = formatDirection(body.azimuth);
  const elevation = `${formatNumber(body.elevationDeg, 0, language)}°`;
  const isSun = body.name === 'sun';

  return (
    <View
      accessible
      aria-label={
        isSun
          ? t('Sun: azimuth {{azimuth}}, elevation {{elevation}}', {
              azimuth,
              elevation,
            })
          : t('Moon: azimuth {{azimuth}}, elevation {{elevation}}', {
              azimuth,
              elevation,
            })
      }
      style={[styles.note, !isSun && styles.rightNote]}
    >
      <View style={styles.azimuth}>
        <Icon name={body.icon} size={12} color={body.name} />
        <Text variant="caption" color="textMuted" isTabular>
          {azimuth}
        </Text>
      </View>
      <Text variant="caption" weight="regular" color="textMuted" isTabular>
        {t('Elev. {{elevation}}', { elevation })}
      </Text>
    </View>
  );
};

const selectIsDeclinationUsed = (state: RootState) =>
  selectDisplayNorth(state).reference === 'true' ||
  (state.target?.kind === 'bearing' && state.target.reference === 'true');

const OldDeclination = () => {
  const { t } = useTranslation();
  const { formatLocalTime } = useTimeFormatter();
  const { fontScale } = useTheme();
  const nowMs = useTimeMs(MINUTE_MS);
  const timeMs = useAppSelector(state =>
    selectIsDeclinationUsed(state)
      ? selectOldDeclinationTimeMs(state, nowMs)
      : null,
  );
  if (timeMs === null) return null;

  return (
    <Text
      variant="caption"
      color="warning"
      style={[styles.note, { maxWidth: DECLINATION_WIDTH * fontScale }]}
    >
      {t('Declination of {{date}}', { date: formatLocalTime(timeMs, 'date') })}
    </Text>
  );
};

/** The sun's and moon's figures, and the date of an old declination. */
export const DialNotes = ({ style }: { style?: StyleProp<ViewStyle> }) => (
  <View style={[styles.notes, style]}>
    <View style={styles.bodies}>
      {useSkyBodies().map(body => (
        <SkyFigures key={body.name} body={body} />
      ))}
    </View>
    <OldDeclination />
  </View>
);

const styles = StyleSheet.create({
  notes: {
    justifyContent: 'space-between',
    paddingHorizontal: CONTENT_MARGIN,
    pointerEvents: 'none',
  },
  bodies: { flexDirection: 'row', justifyContent: 'space-between' },
  note: { paddingBottom: 8 },
  rightNote: { alignItems: 'flex-end' },
  azimuth: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
