import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useHeadingValue } from '~/hooks/useHeading';
import { useTargetActions } from '~/hooks/useTargetActions';
import { getCameraDirection } from '~/lib/photos/snapshot';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { roundDirectionDeg } from '~/util/direction';
import { Chip } from '~/views/components/Chip';

import { MAX_OVERLAY_FONT_SCALE } from '../layout';

/** Hands the azimuth to Compass. It is absent while the azimuth could not be stamped either. */
export const SetBearingButton = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setBearing } = useTargetActions();
  const north = useAppSelector(selectDisplayNorth);
  // The bearing is the figure on screen, which the tap itself has not disturbed yet.
  const angleDeg = useHeadingValue(feed, ({ estimate }) => {
    const direction = getCameraDirection(estimate, north);
    return direction && roundDirectionDeg(direction.angleDeg);
  });
  if (angleDeg === null) return null;

  const followAzimuth = () => {
    setBearing({ angleDeg, reference: north.reference });
    navigation.navigate('Tabs', { screen: 'Compass' });
  };

  return (
    <Chip
      icon="navigate"
      label={t('Set bearing')}
      hasBacking
      maxFontScale={MAX_OVERLAY_FONT_SCALE}
      onPress={followAzimuth}
    />
  );
};
