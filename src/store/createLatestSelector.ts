import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Remembers only the latest result. `createSelector` would keep one for every number that it has ever seen. */
export const createLatestSelector = createSelectorCreator(lruMemoize);
