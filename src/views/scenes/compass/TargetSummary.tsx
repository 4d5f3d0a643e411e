import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import type { Target } from '~/lib/settings/target';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { selectBearing, selectGuidance } from '~/store/targetSelectors';
import { formatDirection, formatExactDirection } from '~/util/direction';
import { formatDuration } from '~/util/duration';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

const useWaypointDetails = () => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const guidance = useAppSelector(selectGuidance);
  const bearing = useAppSelector(selectBearing);
  if (guidance === null) return t('Waiting for location…');

  const durationS = guidance.status === 'enRoute' ? guidance.durationS : null;
  return [
    joinMeasurement(formatDistance(guidance.distanceM)),
    bearing && formatDirection(bearing),
    durationS !== null && formatDuration(durationS, t),
  ]
    .filter(Boolean)
    .join(' · ');
};

const WaypointSummary = ({ name }: { name: string }) => (
  <>
    <Text variant="secondary" weight="semibold" numberOfLines={1}>
      {name}
    </Text>
    <Text variant="caption" color="textMuted" isTabular>
      {useWaypointDetails()}
    </Text>
  </>
);

const BearingSummary = ({
  target,
}: {
  target: Extract<Target, { kind: 'bearing' }>;
}) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const bearing = useAppSelector(selectBearing);
  const north = useAppSelector(selectDisplayNorth);
  if (bearing === null) return null;

  // Tenths show only as the user typed them; a converted bearing is no more exact than the declination.
  const text =
    bearing.reference === target.reference
      ? formatExactDirection(bearing, language)
      : formatDirection(bearing);

  return (
    <>
      <Text variant="secondary" color="textMuted">
        {t('Bearing')}{' '}
        <Text variant="secondary" weight="semibold" isTabular>
          {text}
        </Text>
      </Text>
      {bearing.reference !== north.reference && (
        <Text variant="caption" color="textMuted">
          {t('Waiting for location…')}
        </Text>
      )}
    </>
  );
};

export const TargetSummary = ({ target }: { target: Target }) => {
  const { hasLargeText } = useTheme();

  return (
    <View style={hasLargeText ? styles.below : styles.beside}>
      {target.kind !== 'bearing' ? (
        <WaypointSummary name={target.name} />
      ) : (
        <BearingSummary target={target} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  beside: { flex: 1, minWidth: 104, alignItems: 'flex-end' },
  below: { width: '100%' },
});
