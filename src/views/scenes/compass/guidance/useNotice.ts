import { useTranslation } from 'react-i18next';

import { useCompassWarning } from '~/hooks/useCompassWarning';
import { useHeadingValue } from '~/hooks/useHeading';
import { useNorthReference } from '~/hooks/useNorthReference';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectTargetStatus } from '~/store/targetSelectors';
import type { BannerProps } from '~/views/components/Banner';

import { getCompassOutage, useHasDialDirection } from '../steering';

/** Returns what takes the place of the turn, or null. */
export const useNotice = (feed: HeadingFeed): BannerProps | null => {
  const { t } = useTranslation();
  const status = useAppSelector(selectTargetStatus);
  const outage = useHeadingValue(feed, getCompassOutage);
  const hasDirection = useHasDialDirection(feed);
  const compassWarning = useCompassWarning(feed);
  const { isTrueNorthPending } = useNorthReference();

  if (status === 'trackFailed') {
    return {
      icon: 'alert-circle-outline',
      title: t('The track could not be loaded.'),
    };
  }

  // During an outage the turn comes from the course, and the dial names the cause. Only a missing course needs a notice.
  const isCourseMissing = status === 'steering' && !hasDirection;
  if (outage && status !== 'none' && !isCourseMissing) return null;
  if (compassWarning) return compassWarning;

  if (outage) {
    return {
      icon: 'compass-outline',
      title:
        outage === 'sensorMissing'
          ? t('This device has no compass sensor')
          : t('The compass sensor has stopped'),
      message:
        status === 'none'
          ? t('Set a bearing to compare with your course')
          : t('Start moving to steer by course.'),
    };
  }

  return isTrueNorthPending && status !== 'steering'
    ? {
        tone: 'neutral',
        icon: 'information-circle-outline',
        title: t('True north needs location'),
        message:
          status === 'none'
            ? t('Showing magnetic north until then.')
            : undefined,
      }
    : null;
};
