import { useEffect } from 'react';

import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppDispatch } from '~/store/hooks';
import { systemChanged } from '~/store/system';

/** Releases the work that waits for the first heading. */
export const useStartupCompletion = (feed: HeadingFeed) => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const unsubscribe = feed.watchState(() => {
      unsubscribe();
      dispatch(systemChanged({ isStartupComplete: true }));
    });
    return unsubscribe;
  }, [feed, dispatch]);
};
