import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompassWarning } from '~/hooks/useCompassWarning';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useSetting } from '~/hooks/useSettings';
import { createThemedStyles } from '~/hooks/useTheme';
import type { Fix } from '~/lib/geo/types';
import type { HeadingFeed } from '~/lib/heading/feed';
import { getFixAgeMs, STALE_FIX_AGE_MS } from '~/lib/location/fixAge';
import type { NamedArea } from '~/lib/photos/placeName';
import { getStampableFix } from '~/lib/photos/snapshot';
import type { StampField } from '~/lib/settings/schema';
import { Banner, type BannerProps } from '~/views/components/Banner';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { useLiveSnapshot } from './useLiveSnapshot';

/** Larger text would hide the picture. */
const MAX_FONT_SCALE = 1.3;

const FIX_FIELDS: StampField[] = ['placeName', 'coordinates', 'altitude'];

const FixQuality = ({ fix, timeMs }: { fix: Fix; timeMs: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const accuracy = useUnitFormatter().formatAccuracy(fix.accuracyM);
  const ageMs = getFixAgeMs(fix.time, timeMs);
  const isStale = ageMs > STALE_FIX_AGE_MS;
  const color = isStale ? 'mediaAccent' : 'onMedia';

  return (
    <View style={styles.pill}>
      <Icon
        name={isStale ? 'time-outline' : 'locate'}
        size={14}
        color={color}
      />
      <Text
        variant="caption"
        color={color}
        isTabular
        maxFontScale={MAX_FONT_SCALE}
      >
        {isStale
          ? t('GPS {{accuracy}} · {{seconds}} s old', {
              accuracy,
              seconds: Math.floor(ageMs / 1000),
            })
          : t('GPS {{accuracy}}', { accuracy })}
      </Text>
    </View>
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
  const styles = useStyles();
  const { state, snapshot } = useLiveSnapshot(feed, areas);
  const compassWarning = useCompassWarning(feed);
  const isFixStamped = useSetting('stampFields').some(field =>
    FIX_FIELDS.includes(field),
  );
  const fix = getStampableFix(state.fix, state.time.timeMs);

  return (
    <View style={styles.notices}>
      {isFixStamped && fix === null && <MissingFixBanner />}
      {isFixStamped && fix !== null && (
        <View style={styles.pills}>
          <FixQuality fix={fix} timeMs={state.time.timeMs} />
          {snapshot.placeName !== null && (
            <View style={styles.pill}>
              <Text variant="caption" color="onMedia" maxFontScale={1}>
                © OpenStreetMap
              </Text>
            </View>
          )}
        </View>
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
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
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
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 999,
    backgroundColor: colors.mediaScrim,
  },
}));
