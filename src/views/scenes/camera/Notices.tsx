import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompassWarning } from '~/hooks/useCompassWarning';
import { useHeadingValue } from '~/hooks/useHeading';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { usePhotoNotices } from '~/hooks/usePhotoNotices';
import { useSetting } from '~/hooks/useSettings';
import { createThemedStyles } from '~/hooks/useTheme';
import {
  getAzimuthFault,
  getNameablePosition,
  getStampablePosition,
} from '~/lib/photos/snapshot';
import type { StampField } from '~/lib/settings/schema';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { Banner } from '~/views/components/Banner';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { MAX_OVERLAY_FONT_SCALE } from './layout';
import { ProjectQuestion } from './ProjectQuestion';
import type { ProjectQuestionState } from './useProjectQuestion';

const POSITION_FIELDS: StampField[] = ['placeName', 'coordinates', 'altitude'];

const Pill = ({ icon, text }: { icon: IconName; text: string }) => {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <Icon name={icon} size={14} color="warning" />
      <Text
        variant="caption"
        color="onMedia"
        isTabular
        maxFontScale={MAX_OVERLAY_FONT_SCALE}
        style={styles.pillText}
      >
        {text}
      </Text>
    </View>
  );
};

const PositionNotices = ({ isSightOn }: { isSightOn: boolean }) => {
  const { t } = useTranslation();
  const isNameStamped = useSetting('stampFields').includes('placeName');
  const position = getStampablePosition(useAppSelector(selectPositionReading));
  const locationNotice = useLocationNotice() ?? {
    icon: 'time-outline',
    title: t('Your position is out of date'),
  };

  if (position === null) {
    return (
      <Banner
        {...locationNotice}
        message={t('Photos taken now will have no position.')}
        maxFontScale={MAX_OVERLAY_FONT_SCALE}
      />
    );
  }
  // The header's chip shows the accuracy, and more text would cover the crosshair on a small phone.
  if (isSightOn) return null;

  return (
    <>
      {position.isStale && (
        <Pill
          icon="time-outline"
          text={t('No GPS signal for {{seconds}} s', {
            seconds: Math.floor(position.ageMs / 1000),
          })}
        />
      )}
      {isNameStamped && getNameablePosition(position) === null && (
        <Pill
          icon="location-outline"
          text={t('Position too rough for a place name')}
        />
      )}
    </>
  );
};

const HeadingNotice = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const warning = useCompassWarning(feed);
  const fault = useHeadingValue(
    feed,
    ({ estimate }) => estimate && getAzimuthFault(estimate),
  );

  if (fault === 'steep') {
    const text = t('Aim nearer the horizon to stamp a heading');
    return <Pill icon="compass-outline" text={text} />;
  }
  return (
    <>
      {warning && <Banner {...warning} maxFontScale={MAX_OVERLAY_FONT_SCALE} />}
      {fault === 'inaccurate' && (
        <Pill icon="compass-outline" text={t('Heading too rough to stamp')} />
      )}
    </>
  );
};

/** Sight's figures show the accuracy already, and a banner would cover the crosshair. */
const SightNotice = ({ feed }: { feed: HeadingFeed }) => {
  const warning = useCompassWarning(feed);
  return warning && <Pill icon={warning.icon} text={warning.title} />;
};

interface Props {
  feed: HeadingFeed;
  isSightOn: boolean;
  projectQuestion: ProjectQuestionState;
}

/** Says before the shot what the stamp will lack or may have wrong, and afterwards what failed. */
export const Notices = ({ feed, isSightOn, projectQuestion }: Props) => {
  const styles = useStyles();
  const stampFields = useSetting('stampFields');
  const photoNotices = usePhotoNotices();

  return (
    <View style={styles.notices}>
      {photoNotices.map(notice => (
        <Banner
          key={notice.title}
          {...notice}
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
        />
      ))}
      <ProjectQuestion {...projectQuestion} />
      {stampFields.some(field => POSITION_FIELDS.includes(field)) && (
        <PositionNotices isSightOn={isSightOn} />
      )}
      {isSightOn ? (
        <SightNotice feed={feed} />
      ) : (
        stampFields.includes('heading') && <HeadingNotice feed={feed} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  notices: { padding: 10, gap: 8, pointerEvents: 'box-none' },
  pillText: { flexShrink: 1 },
  pill: {
    alignSelf: 'center',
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
