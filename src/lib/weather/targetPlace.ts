import type { Target } from '~/lib/settings/target';
import { listTracks } from '~/lib/tracks/repository';
import type { SqlDatabase } from '~/services/storage';

import type { WeatherPlace } from './point';

/**
 * Where the weather matters for `target`: the waypoint, or the track's highest point, or its end if it has no heights.
 * null for a bearing and for a track that is not stored.
 */
export async function findTargetPlace(
  database: SqlDatabase,
  target: Target | null,
): Promise<WeatherPlace | null> {
  if (target === null || target.kind === 'bearing') return null;

  const { name } = target;
  if (target.kind === 'waypoint') {
    const { lat, lon, altM = null } = target;
    return { name, lat, lon, altM };
  }

  const tracks = await listTracks(database);
  const track = tracks.find(({ id }) => id === target.id);
  const point =
    track?.heights?.highestPoint ??
    track?.outline.at(target.isReversed ? 0 : -1);
  return point ? { name, altM: null, ...point } : null;
}
