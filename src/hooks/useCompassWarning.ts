import { useTranslation } from 'react-i18next';

import type { HeadingFeed } from '~/runtime/headingFeed';
import type { BannerProps } from '~/views/components/Banner';

import { useHeadingValue } from './useHeading';

/** The text for the feed's warning, or null without one. */
export const useCompassWarning = (feed: HeadingFeed): BannerProps | null => {
  const { t } = useTranslation();

  switch (useHeadingValue(feed, state => state.warning)) {
    case null:
      return null;
    case 'pole':
      return {
        icon: 'warning-outline',
        title: t('A compass is unreliable here'),
        message: t('Too close to the magnetic pole. Steer by course.'),
      };
    case 'calibration':
      return {
        icon: 'infinite-outline',
        title: t('Compass needs calibration'),
        message: t('Move the phone in a figure of eight.'),
      };
    case 'interference':
      return {
        icon: 'magnet-outline',
        title: t('Magnetic interference nearby'),
        message: t('Move away from metal and magnets.'),
      };
  }
};
