import { useEffect, useMemo, useState } from 'react';

import { useKeepAwake } from '~/hooks/useKeepAwake';
import { useRuntime } from '~/hooks/useRuntime';
import type { Fix } from '~/lib/geo/types';
import { averageFixes } from '~/lib/location/positionAverage';

/** Four hours of fixes. It bounds the time that each average takes, and how long the screen stays on. */
const MAX_FIX_COUNT = 14_400;

/** Collects fixes from the first render until it is stopped, and keeps the screen on meanwhile. */
export const useFixCollection = () => {
  const { watchFixes } = useRuntime().fixPipeline;
  const [fixes, setFixes] = useState<Fix[]>([]);
  const [isStopped, setIsStopped] = useState(false);
  const isFull = fixes.length >= MAX_FIX_COUNT;
  const isCollecting = !isStopped && !isFull;
  useKeepAwake(isCollecting);

  useEffect(() => {
    if (!isCollecting) return;
    // During a recording, two sources report each fix.
    return watchFixes(fix =>
      setFixes(previous =>
        previous.at(-1)?.time === fix.time ? previous : [...previous, fix],
      ),
    );
  }, [isCollecting, watchFixes]);

  return {
    fixes,
    average: useMemo(() => averageFixes(fixes), [fixes]),
    isCollecting,
    isFull,
    setIsStopped,
  };
};
