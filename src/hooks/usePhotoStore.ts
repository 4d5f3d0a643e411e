import { createContext } from 'react';

import type { PhotoStore } from '~/lib/photos/photoStore';
import { useRequiredContext } from '~/services/context';

/** The start of the key of every photo query. Whoever changes a photo invalidates it. */
export const PHOTOS_QUERY_KEY = ['photos'];

export const PhotoStoreContext = createContext<PhotoStore | null>(null);

export const usePhotoStore = () => useRequiredContext(PhotoStoreContext);
