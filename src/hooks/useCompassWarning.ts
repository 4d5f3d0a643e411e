import { useTranslation } from 'react-i18next';

import type { HeadingFeed } from '~/runtime/headingFeed';
import { isCompassUnreliable } from '~/lib/heading/interference';
import { useAppSelector } from '~/store/hooks';
import { selectMagneticField } from '~/store/selectors';
import type { BannerProps } from '~/views/components/Banner';

import { useHeadingValue } from './useHeading';
import { useNeedsCalibration } from './useNeedsCalibration';

/** The gravest reason to distrust the heading, or null. */
export const useCompassWarning = (feed: HeadingFeed): BannerProps | null => {
  const { t } = useTranslation();
  const expectedField = useAppSelector(selectMagneticField);
  const needsCalibration = useNeedsCalibration();
  const hasHeading = useHeadingValue(feed, state => state.estimate !== null);
  const hasInterference = useHeadingValue(
    feed,
    state => state.estimate?.hasInterference ?? false,
  );

  if (!hasHeading) return null;
  if (expectedField !== null && isCompassUnreliable(expectedField)) {
    return {
      icon: 'warning-outline',
      title: t('A compass is unreliable here'),
      message: t('Too close to the magnetic pole. Steer by course.'),
    };
  }
  // An uncalibrated sensor also reads a wrong field strength, so its remedy comes first.
  if (needsCalibration) {
    return {
      icon: 'infinite-outline',
      title: t('Compass needs calibration'),
      message: t('Move the phone in a figure of eight.'),
    };
  }
  if (hasInterference) {
    return {
      icon: 'magnet-outline',
      title: t('Magnetic interference nearby'),
      message: t('Move away from metal and magnets.'),
    };
  }
  return null;
};
