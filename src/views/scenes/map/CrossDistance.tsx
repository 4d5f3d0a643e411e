import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { convertFromTrue } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import { toUsableFix } from '~/lib/stats/plausibility';
import { getGuidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import {
  selectDisplayNorth,
  selectFix,
  selectIsFixStale,
} from '~/store/selectors';
import { formatDirection } from '~/util/direction';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import { MAX_CARD_FONT_SCALE } from './layout';

/** Distance and bearing from the user: the only part of the scene that renders at each fix. */
export const CrossDistance = ({ position }: { position: Position }) => {
  const { t } = useTranslation();
  const { formatAccuracy, formatDistance } = useUnitFormatter();
  const isActive = useIsSceneActive();
  const fix = useAppSelector(state => (isActive ? selectFix(state) : null));
  const isStale = useAppSelector(selectIsFixStale);
  const north = useAppSelector(selectDisplayNorth);
  if (fix === null) return null;

  const isCoarse = toUsableFix(fix) === null;
  const accuracy = formatAccuracy(fix.accuracyM);

  const describePosition = () => {
    if (isStale) {
      return t('Your last known position · {{accuracy}}', { accuracy });
    }
    return isCoarse
      ? t('Approximate position · {{accuracy}}', { accuracy })
      : t('Your position · {{accuracy}}', { accuracy });
  };

  const describeGuidance = () => {
    const guidance = getGuidance(fix, null, position);
    if (guidance.status !== 'enRoute') return describePosition();

    const distance = joinMeasurement(formatDistance(guidance.distanceM));
    const bearing = formatDirection(
      convertFromTrue(guidance.bearingDeg, north),
    );
    const text = isStale
      ? t('{{distance}} · {{bearing}} from your last known position', {
          distance,
          bearing,
        })
      : t('{{distance}} · {{bearing}} from you', { distance, bearing });
    return isCoarse ? `${text} · ${accuracy}` : text;
  };

  return (
    <Text
      variant="secondary"
      color={isStale || isCoarse ? 'warning' : 'textMuted'}
      isTabular
      maxFontScale={MAX_CARD_FONT_SCALE}
    >
      {describeGuidance()}
    </Text>
  );
};
