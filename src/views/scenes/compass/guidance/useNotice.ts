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
      title: t('The track could not be loaded'),
      message: t('Follow it again from Places.'),
    };
  }

  if (outage) {
    const notice = compassWarning ?? {
      icon: 'compass-outline',
      title:
        outage === 'sensorMissing'
          ? t('This device has no compass sensor')
          : t('The compass sensor has stopped'),
      message: t('Set a bearing to compare with your course'),
    };
    if (status === 'none') return notice;

    // The turn now comes from the course, and the dial names the cause.
    return status === 'steering' && !hasDirection
      ? { ...notice, message: t('Start moving to steer by course.') }
      : null;
  }
  if (compassWarning) return compassWarning;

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
