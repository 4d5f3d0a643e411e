import { useTranslation } from 'react-i18next';

import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import type { Position } from '~/lib/geo/types';
import { ZOOM_LEVELS } from '~/lib/map/viewport';
import type { SearchResult } from '~/services/geocoder';
import { useAppSelector } from '~/store/hooks';
import { describeOutOfRange } from '~/util/coordinateError';
import { Banner } from '~/views/components/Banner';
import { EmptyState } from '~/views/components/EmptyState';

import { Attribution } from '../Attribution';
import type { SelectPoint } from '../useMapState';
import { SearchRows, SearchSkeleton, type SearchRow } from './SearchRows';
import type { PlaceSearchState } from './usePlaceSearch';

interface Props {
  search: PlaceSearchState;
  onSearchAllPlaces: () => void;
  onSelect: SelectPoint;
}

/** What the open search shows below its bar. */
export const SearchContent = ({
  search: { query, isSearchable, coordinates, suggestions, status, results },
  onSearchAllPlaces,
  onSelect,
}: Props) => {
  const { t } = useTranslation();
  const coordFormat = useSetting('coordFormat');
  const isOnline = useAppSelector(state => state.system.isOnline);

  const createPlaceRow = (place: SearchResult, zoom: number): SearchRow => ({
    icon: 'location-outline',
    title: place.name,
    subtitle: place.address,
    onPress: () => onSelect(place, zoom),
  });
  const createCoordinatesRow = (position: Position): SearchRow => ({
    icon: 'locate-outline',
    title: formatCoordinatesWithFallback(position, coordFormat),
    subtitle: t('Show on map'),
    onPress: () => onSelect(position, ZOOM_LEVELS.street),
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

  if (!isSearchable) {
    return (
      <EmptyState
        icon="search"
        title={t('Find a place')}
        message={t(
          'Type a name or an address, or paste coordinates or a map link.',
        )}
      />
    );
  }

  switch (status) {
    case 'idle':
      return (
        <>
          {coordinates.status === 'outOfRange' && (
            <Banner
              icon="alert-circle-outline"
              title={describeOutOfRange(coordinates.field, t)}
            />
          )}
          <SearchRows rows={[...cityRows, searchAllRow]} />
        </>
      );
    case 'pending':
      return <SearchSkeleton />;
    case 'error':
      return (
        <>
          <Banner
            icon="cloud-offline-outline"
            title={t('Search unavailable')}
            message={
              isOnline
                ? t(
                    'The server gave no answer. Cities and coordinates still work.',
                  )
                : t('You are offline. Cities and coordinates still work.')
            }
          />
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
