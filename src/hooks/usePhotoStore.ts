import { useRuntime } from './useRuntime';

export { PHOTOS_QUERY_KEY } from '~/runtime/photoQueue';

export const usePhotoStore = () => useRuntime().photoQueue;
