import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useTimeMs } from '~/hooks/useTimeMs';
import { getFixAgeMs } from '~/lib/location/fixAge';
import { toUsableFix } from '~/lib/stats/plausibility';
import { useAppSelector } from '~/store/hooks';
import { selectIsFixStale } from '~/store/selectors';
import { formatDuration } from '~/util/duration';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { SECOND_MS } from '~/util/time';
import { Button } from '~/views/components/Button';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

const StatusText = ({
  text,
  isWarning = false,
}: {
  text: string;
  isWarning?: boolean;
}) => (
  <View style={styles.status}>
    {isWarning && <Icon name="warning-outline" size={16} color="warning" />}
    <Text
      variant="secondary"
      color={isWarning ? 'warning' : 'textMuted'}
      isTabular
      numberOfLines={2}
      maxFontScale={MAX_BAR_FONT_SCALE}
      style={styles.statusText}
    >
      {text}
    </Text>
  </View>
);

const StaleFixStatus = ({ observedAtMs }: { observedAtMs: number }) => {
  const { t } = useTranslation();
  const ageS = getFixAgeMs(observedAtMs, useTimeMs(SECOND_MS)) / SECOND_MS;

  return (
    <StatusText
      isWarning
      text={t('From your position {{duration}} ago', {
        duration: formatDuration(ageS, t),
      })}
    />
  );
};

const FixStatus = () => {
  const { t } = useTranslation();
  const { formatAccuracy } = useUnitFormatter();
  const isFixStale = useAppSelector(selectIsFixStale);
  const { fix, observedAtMs } = useAppSelector(state => state.location);
  if (fix === null || observedAtMs === null) return null;
  if (isFixStale) return <StaleFixStatus observedAtMs={observedAtMs} />;

  const accuracy = formatAccuracy(fix.accuracyM);
  return toUsableFix(fix) ? (
    <StatusText text={t('Nearest first · {{accuracy}}', { accuracy })} />
  ) : (
    <StatusText
      isWarning
      text={t('Approximate position · {{accuracy}}', { accuracy })}
    />
  );
};

/** Its height is fixed, so that a change in the fix does not move the rows. */
export const ListStatus = ({ count }: { count: number }) => {
  const { t } = useTranslation();
  const notice = useLocationNotice();

  return (
    <View style={styles.line}>
      {notice ? (
        <StatusText
          text={notice.title}
          isWarning={notice.action !== undefined}
        />
      ) : (
        <FixStatus />
      )}
      {notice?.action ? (
        <Button
          variant="text"
          size="small"
          {...notice.action}
          style={styles.action}
        />
      ) : (
        <Text
          variant="secondary"
          color="textMuted"
          maxFontScale={MAX_BAR_FONT_SCALE}
        >
          {t('{{count}} places', {
            count,
          })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  statusText: { flexShrink: 1 },
  action: { paddingVertical: 0 },
});
