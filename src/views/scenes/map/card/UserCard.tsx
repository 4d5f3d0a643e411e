import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import {
  useDescribeReading,
  useReadPosition,
} from '~/hooks/usePositionReading';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import type { PositionReading } from '~/lib/location/reading';
import { PLACE_RADIUS_M } from '~/lib/photos/placeName';
import { createDraftFromReading } from '~/lib/waypoints/draft';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';

import { CardLayout, StatusText } from './CardLayout';
import { CardTitle } from './CardTitle';
import { SaveButton } from './SaveButton';
import { usePlaceLookup } from './usePlaceLookup';

/**
 * The street and locality of a precise fix. Nominatim's policy forbids periodic requests, so there is one lookup for
 * each visit, and its name is dropped once the user has left that position.
 */
const useUserPlaceName = (reading: PositionReading): string | null => {
  const isPrecise = !reading.isCoarse;
  const nameablePosition = isPrecise && !reading.isStale ? reading : null;
  const [namedPosition, setNamedPosition] = useState<Position | null>(
    nameablePosition,
  );
  if (namedPosition === null && nameablePosition !== null) {
    setNamedPosition(nameablePosition);
  }
  const lookup = usePlaceLookup(namedPosition);

  const isNameValid =
    isPrecise &&
    namedPosition !== null &&
    getApproximateDistanceM(namedPosition, reading) <= PLACE_RADIUS_M;
  return isNameValid && lookup.status === 'named' ? lookup.placeName : null;
};

const ReadingCard = ({ reading }: { reading: PositionReading }) => {
  const { t } = useTranslation();
  const describeReading = useDescribeReading();
  const readPosition = useReadPosition();
  const name = useUserPlaceName(reading);

  const getTitle = () => {
    if (reading.isStale) return t('Your last known position');
    if (reading.isCoarse) return t('Your approximate position');
    return name ?? t('Your position');
  };

  const readDraft = () => {
    const position = readPosition();
    return position && { ...createDraftFromReading(position, t), name };
  };

  return (
    <CardLayout
      title={<CardTitle title={getTitle()} />}
      position={reading}
      status={
        <StatusText isWarning={reading.isStale || reading.isCoarse}>
          {t('You, {{accuracy}}', { accuracy: describeReading(reading) })}
        </StatusText>
      }
      location={{ kind: 'user', name }}
      weatherParams={undefined}
      saveButton={<SaveButton readDraft={readDraft} />}
    />
  );
};

/** The user's own position. While the scene is hidden it keeps its last reading, and each visit starts afresh. */
export const UserCard = memo(function UserCard() {
  const isActive = useIsSceneActive();
  const reading = useAppSelector(
    selectPositionReading,
    (previous, next) => !isActive || previous === next,
  );

  return reading && <ReadingCard key={String(isActive)} reading={reading} />;
});
