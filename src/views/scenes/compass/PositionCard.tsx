import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { useGrantLocationAccess } from '~/hooks/useLocationAccess';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useLocationSharing } from '~/hooks/useLocationSharing';
import { useSetting } from '~/hooks/useSettings';
import { useTheme } from '~/hooks/useTheme';
import { useTimeMs } from '~/hooks/useTimeMs';
import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import type { Fix } from '~/lib/geo/types';
import { getFixAgeMs } from '~/lib/location/fixAge';
import { useAppSelector } from '~/store/hooks';
import { selectFix, selectIsFixStale } from '~/store/selectors';
import { formatDuration } from '~/util/duration';
import { SECOND_MS } from '~/util/time';
import { MISSING_VALUE } from '~/util/units';
import { Button } from '~/views/components/Button';
import { Card } from '~/views/components/Card';
import { Icon } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';
import { Reading } from '~/views/components/Reading';
import { Text } from '~/views/components/Text';

const useFixAgeFormatter = () => {
  const { t } = useTranslation();
  const observedAtMs = useAppSelector(state => state.location.observedAtMs);

  return (nowMs: number) => {
    const ageS = getFixAgeMs(observedAtMs ?? nowMs, nowMs) / SECOND_MS;
    return t('{{duration}} ago', { duration: formatDuration(ageS, t) });
  };
};

const FixAge = () => {
  const formatFixAge = useFixAgeFormatter();
  const nowMs = useTimeMs(SECOND_MS);

  return (
    <Text variant="caption" weight="semibold" color="warning" isTabular>
      {formatFixAge(nowMs)}
    </Text>
  );
};

const FixDetails = ({ fix }: { fix: Fix }) => {
  const { t } = useTranslation();
  const { formatAccuracy } = useUnitFormatter();
  const coordFormat = useSetting('coordFormat');
  const isStale = useAppSelector(selectIsFixStale);
  const isApproximate = useAppSelector(
    state => state.location.access?.isPrecise === false,
  );
  const grantAccess = useGrantLocationAccess();
  const { copyLocation, sendSms, shareLocation } = useLocationSharing();
  const showMenu = useActionMenu();

  const coordinates = formatCoordinates(fix, coordFormat);
  const accuracy = formatAccuracy(fix.accuracyM);
  const label = isApproximate
    ? t('Approximate position · {{accuracy}}', { accuracy })
    : t('Position · {{accuracy}}', { accuracy });

  const openShareMenu = () =>
    showMenu({
      title: coordinates,
      message: isStale ? t('This is your last known position.') : label,
      actions: [
        {
          label: t('Copy'),
          icon: 'copy-outline',
          onPress: () => copyLocation({ kind: 'user' }),
        },
        {
          label: t('SMS'),
          icon: 'chatbubble-outline',
          onPress: () => sendSms({ kind: 'user' }),
        },
        {
          label: t('Share'),
          icon: 'share-outline',
          onPress: () => shareLocation({ kind: 'user' }),
        },
      ],
    });

  return (
    <>
      <View accessible style={styles.text}>
        <View style={styles.labels}>
          <Text
            variant="caption"
            color={isApproximate ? 'warning' : 'textMuted'}
          >
            {label}
          </Text>
          {isStale && <FixAge />}
        </View>
        <Text variant="title" color={isStale ? 'textMuted' : 'text'} isTabular>
          {coordinates}
        </Text>
      </View>
      {isApproximate && (
        <Button
          variant="text"
          size="small"
          label={t('Improve')}
          onPress={grantAccess}
        />
      )}
      <IconButton
        icon="share-outline"
        label={t('Share position')}
        onPress={openShareMenu}
      />
    </>
  );
};

const MissingFixNotice = () => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const notice = useLocationNotice();
  if (notice === null) return null;

  return (
    <>
      <Reading label={t('Position')} value={MISSING_VALUE} />
      <View
        style={[
          styles.notice,
          hasLargeText ? styles.noticeBelow : styles.noticeBeside,
        ]}
      >
        <Icon name={notice.icon} size={16} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.noticeText}>
          {notice.title}
        </Text>
        {notice.action && (
          <Button variant="text" size="small" {...notice.action} />
        )}
      </View>
    </>
  );
};

export const PositionCard = () => {
  const fix = useAppSelector(selectFix);

  return (
    <Card style={styles.card}>
      {fix ? <FixDetails fix={fix} /> : <MissingFixNotice />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: 4,
    paddingRight: 4,
  },
  text: { flex: 1 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 8,
  },
  noticeBeside: { flex: 1, justifyContent: 'flex-end', paddingLeft: 12 },
  noticeBelow: { width: '100%' },
  noticeText: { flexShrink: 1 },
});
