import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSaveMark } from '~/hooks/data/waypoints';
import { useActionMenu } from '~/hooks/useActionMenu';
import { useGrantLocationAccess } from '~/hooks/useLocationAccess';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useLocationSharing } from '~/hooks/useLocationSharing';
import { useDescribeReading } from '~/hooks/usePositionReading';
import { useSetting } from '~/hooks/useSettings';
import { useTheme } from '~/hooks/useTheme';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import type { PositionReading } from '~/lib/location/reading';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { MISSING_VALUE } from '~/util/units';
import { Button } from '~/views/components/Button';
import { Icon } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';
import { Reading } from '~/views/components/Reading';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

/** The width of DMS coordinates. With less room than this, the buttons move below them. */
const COORDINATES_WIDTH = 200;

const MarkButton = () => {
  const { t } = useTranslation();
  const saveMark = useSaveMark();

  return (
    <IconButton
      icon="flag-outline"
      label={t('Mark this position')}
      onPress={saveMark}
    />
  );
};

const ShareButton = ({
  title,
  message,
}: {
  title: string;
  message: string;
}) => {
  const { t } = useTranslation();
  const { copyLocation, sendSms, shareLocation } = useLocationSharing();
  const showMenu = useActionMenu();

  const openMenu = () =>
    showMenu({
      title,
      message,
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
    <IconButton
      icon="share-outline"
      label={t('Share position')}
      onPress={openMenu}
    />
  );
};

const PositionDetails = ({ reading }: { reading: PositionReading }) => {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const describeReading = useDescribeReading();
  const coordFormat = useSetting('coordFormat');
  const isApproximate = useAppSelector(
    state => state.location.access?.isPrecise === false,
  );
  const grantAccess = useGrantLocationAccess();

  const { isStale, isCoarse } = reading;
  const coordinates = formatCoordinatesForDisplay(reading, coordFormat);
  const accuracy = describeReading(reading);
  const label = isApproximate
    ? t('Approximate position · {{accuracy}}', { accuracy })
    : t('Position · {{accuracy}}', { accuracy });

  const textStyle = [styles.text, { flexBasis: COORDINATES_WIDTH * fontScale }];
  const text = (
    <>
      <View style={styles.label}>
        <Text
          variant="caption"
          color={isStale || isCoarse ? 'warning' : 'textMuted'}
        >
          {label}
        </Text>
        {isApproximate && (
          <Text variant="caption" weight="semibold" color="accent">
            {t('Improve')}
          </Text>
        )}
      </View>
      <Text variant="title" color={isStale ? 'textMuted' : 'text'} isTabular>
        {coordinates}
      </Text>
    </>
  );

  return (
    <>
      {isApproximate ? (
        <Touchable onPress={grantAccess} style={textStyle}>
          {text}
        </Touchable>
      ) : (
        <View accessible style={textStyle}>
          {text}
        </View>
      )}
      <View style={styles.buttons}>
        <MarkButton />
        <ShareButton title={coordinates} message={label} />
      </View>
    </>
  );
};

const MissingPosition = () => {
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

export const PositionRow = () => {
  const reading = useAppSelector(selectPositionReading);

  return (
    <View style={styles.row}>
      {reading ? <PositionDetails reading={reading} /> : <MissingPosition />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingTop: 8,
    paddingBottom: 4,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  label: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  // The negative margin aligns the last icon, not its touch area, with the panel's edge.
  buttons: { flexDirection: 'row', marginLeft: 'auto', marginRight: -12 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noticeBeside: { flex: 1, justifyContent: 'flex-end', paddingLeft: 12 },
  noticeBelow: { width: '100%' },
  noticeText: { flexShrink: 1 },
});
