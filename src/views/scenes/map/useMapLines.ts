import { useMemo } from 'react';

import { useRecordedLines } from '~/hooks/data/recording';
import { useTrackShape } from '~/hooks/data/tracks';
import { useFollowedTrackLines } from '~/hooks/useFollowedTrackLines';
import { useTheme } from '~/hooks/useTheme';
import type { Position } from '~/lib/geo/types';
import { createMapLines, getTargetLine } from '~/lib/map/lines';
import type { MapLine } from '~/services/map';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { selectTarget } from '~/store/targetSelectors';

type Segments = readonly (readonly Position[])[];

// Night-red has one hue, so lines also differ in width and in their end dot.
const LINE_STYLES = {
  shown: { color: 'track', width: 4, hasEndDot: true },
  done: { color: 'trackDone', width: 4, hasEndDot: false },
  remaining: { color: 'track', width: 5, hasEndDot: true },
  recording: { color: 'userDot', width: 3, hasEndDot: false },
  target: { color: 'deviation', width: 2, hasEndDot: false },
} as const;

/** Keeps its identity while `segments` does, so that a fix rebuilds no line that it has not changed. */
const useLines = (
  id: keyof typeof LINE_STYLES,
  segments: Segments | null | undefined,
) => {
  const { colors } = useTheme();

  return useMemo(() => {
    const style = LINE_STYLES[id];
    return createMapLines(segments ?? [], {
      ...style,
      id,
      color: colors[style.color],
    });
  }, [id, segments, colors]);
};

/** Every line on the map, the lowest first. */
export const useMapLines = (
  user: Position | null,
  shownTrackId: string | undefined,
): MapLine[] => {
  const target = useAppSelector(selectTarget);
  const { declinationDeg } = useAppSelector(selectDisplayNorth);
  const followed = useFollowedTrackLines();
  const { data: shown } = useTrackShape(
    shownTrackId === followed?.trackId ? undefined : shownTrackId,
  );

  const done = useMemo(() => followed && [followed.done], [followed]);
  const remaining = useMemo(() => followed && [followed.remaining], [followed]);
  const toTarget = useMemo(
    () => user && [getTargetLine(user, target, declinationDeg)],
    [user, target, declinationDeg],
  );

  return [
    ...useLines('shown', shown?.lines),
    ...useLines('recording', useRecordedLines()),
    ...useLines('done', done),
    ...useLines('remaining', remaining),
    ...useLines('target', toTarget),
  ];
};
