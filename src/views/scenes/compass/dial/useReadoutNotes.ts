import { useTranslation } from 'react-i18next';

import { useHeadingValue } from '~/hooks/useHeading';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { formatHeadingAccuracy, isHeadingAccuracyPoor } from '~/util/direction';
import type { ColorName } from '~/util/theme';

import { getCompassOutage } from '../steering';

export interface ReadoutNote {
  text: string;
  color: ColorName;
}

/** The lines under the dial's number, which say how accurate it is and what it measures. */
export const useReadoutNotes = (
  feed: HeadingFeed,
  hasDirection: boolean,
): ReadoutNote[] => {
  const { t } = useTranslation();
  const outage = useHeadingValue(feed, getCompassOutage);
  const accuracyDeg = useHeadingValue(
    feed,
    ({ estimate }) => estimate && Math.ceil(estimate.accuracyDeg),
  );
  const pose = useHeadingValue(feed, ({ estimate }) => estimate?.pose ?? null);

  if (outage && !hasDirection) {
    return [
      { text: t('Start moving to see your course.'), color: 'textMuted' },
    ];
  }
  if (outage) {
    const causes = {
      sensorMissing: t('No compass'),
      sensorStalled: t('Compass stopped'),
      pole: t('Near the pole'),
    };
    return [
      { text: t('GPS course'), color: 'textMuted' },
      { text: causes[outage], color: 'warning' },
    ];
  }
  if (accuracyDeg === null) {
    return [{ text: t('Waiting for the sensor…'), color: 'textMuted' }];
  }

  const accuracy: ReadoutNote = {
    text: formatHeadingAccuracy(accuracyDeg),
    color: isHeadingAccuracyPoor(accuracyDeg) ? 'warning' : 'textMuted',
  };
  return pose === 'upright'
    ? [accuracy, { text: t('Camera direction'), color: 'accent' }]
    : [accuracy];
};
