import { useTranslation } from 'react-i18next';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { ZOOM_LEVELS } from '~/lib/map/viewport';
import type { SearchResult } from '~/services/geocoder';
import { useAppSelector } from '~/store/hooks';
import { selectCoarsePosition } from '~/store/selectors';
import { describeCoordinateError } from '~/util/coordinateError';
import { joinMeasurement } from '~/util/units';
import { Banner } from '~/views/components/Banner';
import { EmptyState } from '~/views/components/EmptyState';

import { Attribution } from '../Attribution';
import type { SelectPoint } from '../useMapState';
import { SearchFailure } from './SearchFailure';
import { SearchRows, SearchSkeleton, type SearchRow } from './SearchRows';
import type { PlaceSearchState } from './usePlaceSearch';

interface Props {
  search: PlaceSearchState;
  onSearchAllPlaces: () => void;
  onSelect: SelectPoint;
}

/** What the open search shows below its bar. */
export const SearchContent = ({
  search: {
    query,
    isSearchable,
    coordinates,
    suggestions,
    status,
    error,
    results,
  },
  onSearchAllPlaces,
  onSelect,
}: Props) => {
  const { t } = useTranslation();
  const coordFormat = useSetting('coordFormat');
  const { formatWholeDistance } = useUnitFormatter();
  const userPosition = useAppSelector(selectCoarsePosition);

  const createPlaceRow = (place: SearchResult, zoom: number): SearchRow => ({
    icon: 'location-outline',
    title: place.name,
    subtitle: place.address,
    onPress: () => onSelect(place, zoom),
  });
  const createCoordinatesRow = (position: Position): SearchRow => ({
    icon: 'locate-outline',
    title: formatCoordinatesForDisplay(position, coordFormat),
    subtitle: t('Show on map'),
    onPress: () => onSelect(position, ZOOM_LEVELS.street),
  });
  // Two grid references can look alike, so a choice shows its hemispheres and says how far away it is.
  const createChoiceRow = (position: Position): SearchRow => ({
    ...createCoordinatesRow(position),
    title: formatCoordinatesForDisplay(position, 'DMS'),
    subtitle: userPosition
      ? t('{{distance}} from you', {
          distance: joinMeasurement(
            formatWholeDistance(
              getDistanceAndBearing(userPosition, position).distanceM,
            ),
          ),
        })
      : t('Show on map'),
  });
  const cityRows = suggestions.map(city =>
    createPlaceRow(city, ZOOM_LEVELS.city),
  );
  const searchAllRow: SearchRow = {
    icon: 'search',
    title: t('Search all places for “{{query}}”', { query }),
    isAction: true,
    onPress: onSearchAllPlaces,
  };

  const retryRow: SearchRow = {
    ...searchAllRow,
    icon: 'refresh',
    title: t('Try again'),
  };

  if (coordinates.status === 'valid') {
    return <SearchRows rows={[createCoordinatesRow(coordinates.position)]} />;
  }

  if (coordinates.status === 'ambiguous') {
    return (
      <>
        <Banner
          icon="help-circle-outline"
          title={t(
            'This can mean more than one position. Choose the right one.',
          )}
        />
        <SearchRows rows={coordinates.positions.map(createChoiceRow)} />
      </>
    );
  }

  const coordinateError = coordinates.status !== 'unrecognized' && (
    <Banner
      icon="alert-circle-outline"
      title={describeCoordinateError(coordinates, t)}
    />
  );

  if (!isSearchable) {
    return (
      coordinateError || (
        <EmptyState
          icon="search"
          title={t('Find a place')}
          message={t(
            'Type a name or an address, or paste coordinates or a map link.',
          )}
        />
      )
    );
  }

  switch (status) {
    case 'idle':
      return (
        <>
          {coordinateError}
          <SearchRows rows={[...cityRows, searchAllRow]} />
        </>
      );
    case 'pending':
      return <SearchSkeleton />;
    case 'error':
      return (
        <>
          <SearchFailure error={error} />
          <SearchRows rows={[retryRow, ...cityRows]} />
        </>
      );
    case 'success':
      return results.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('No places found')}
          message={t('Check the spelling, or add the town or the country.')}
        />
      ) : (
        <>
          <SearchRows
            rows={results.map(result =>
              createPlaceRow(result, ZOOM_LEVELS.district),
            )}
          />
          <Attribution />
        </>
      );
  }
};
