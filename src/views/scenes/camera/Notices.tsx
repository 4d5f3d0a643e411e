import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompassWarning } from '~/hooks/useCompassWarning';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useSetting } from '~/hooks/useSettings';
import { createThemedStyles } from '~/hooks/useTheme';
import type { Fix } from '~/lib/geo/types';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { getFixAgeMs, STALE_FIX_AGE_MS } from '~/lib/location/fixAge';
import type { NamedArea } from '~/lib/photos/placeName';
import { getStampableFix } from '~/lib/photos/snapshot';
import type { StampField } from '~/lib/settings/schema';
import { Banner, type BannerProps } from '~/views/components/Banner';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { useLiveSnapshot } from './useLiveSnapshot';

/** Larger text would hide the picture. */
const MAX_FONT_SCALE = 1.3;

const FIX_FIELDS: StampField[] = ['placeName', 'coordinates', 'altitude'];

interface PillProps {
  icon: IconName;
  text: string;
  isHighlighted?: boolean;
}

const Pill = ({ icon, text, isHighlighted = false }: PillProps) => {
  const styles = useStyles();
  const color = isHighlighted ? 'mediaAccent' : 'onMedia';

  return (
    <View style={styles.pill}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant="caption"
        color={color}
        isTabular
        maxFontScale={MAX_FONT_SCALE}
        style={styles.pillText}
      >
        {text}
      </Text>
    </View>
  );
};

const FixQuality = ({ fix, timeMs }: { fix: Fix; timeMs: number }) => {
  const { t } = useTranslation();
  const accuracy = useUnitFormatter().formatAccuracy(fix.accuracyM);
  const ageMs = getFixAgeMs(fix.time, timeMs);

  return ageMs > STALE_FIX_AGE_MS ? (
    <Pill
      icon="time-outline"
      text={t('GPS {{accuracy}} · {{seconds}} s old', {
        accuracy,
        seconds: Math.floor(ageMs / 1000),
      })}
      isHighlighted
    />
  ) : (
    <Pill icon="locate" text={t('GPS {{accuracy}}', { accuracy })} />
  );
};

const MissingFixBanner = () => {
  const { t } = useTranslation();
  const notice = useLocationNotice() ?? {
    icon: 'time-outline',
    title: t('Your position is out of date'),
  };

  return (
    <Banner
      {...notice}
      message={t('Photos taken now will have no position.')}
      maxFontScale={MAX_FONT_SCALE}
    />
  );
};

interface Props {
  feed: HeadingFeed;
  areas: readonly NamedArea[];
  captureNotice: BannerProps | null;
}

/** Says before the shot what the stamp will lack or may have wrong, and afterwards what failed. */
export const Notices = ({ feed, areas, captureNotice }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { state, snapshot } = useLiveSnapshot(feed, areas);
  const compassWarning = useCompassWarning(feed);
  const stampFields = useSetting('stampFields');
  const isFixStamped = stampFields.some(field => FIX_FIELDS.includes(field));
  const isTooSteep =
    stampFields.includes('heading') &&
    state.heading !== null &&
    snapshot.headingDeg === null;
  const fix = getStampableFix(state.fix, state.time.timeMs);

  return (
    <View style={styles.notices}>
      {isFixStamped && fix === null && <MissingFixBanner />}
      {isFixStamped && fix !== null && (
        <View style={styles.pills}>
          <FixQuality fix={fix} timeMs={state.time.timeMs} />
          {snapshot.placeName !== null && (
            <View style={styles.credit}>
              <Text
                variant="caption"
                weight="regular"
                color="onMedia"
                maxFontScale={1}
              >
                © OpenStreetMap
              </Text>
            </View>
          )}
        </View>
      )}
      {isTooSteep && (
        <Pill
          icon="compass-outline"
          text={t('Aim nearer the horizon to stamp a heading')}
        />
      )}
      {compassWarning && snapshot.headingDeg !== null && (
        <Banner {...compassWarning} maxFontScale={MAX_FONT_SCALE} />
      )}
      {captureNotice && (
        <Banner {...captureNotice} maxFontScale={MAX_FONT_SCALE} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  notices: {
    padding: 10,
    gap: 8,
    pointerEvents: 'box-none',
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'none',
  },
  credit: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 4,
    backgroundColor: colors.mediaScrim,
  },
  pillText: { flexShrink: 1 },
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 16,
    pointerEvents: 'none',
    backgroundColor: colors.mediaScrim,
  },
}));
