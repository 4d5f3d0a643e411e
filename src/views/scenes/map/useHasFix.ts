import { useAppSelector } from '~/store/hooks';
import { selectFix } from '~/store/selectors';

/** Unlike reading the fix, this does not re-render at each one. */
export const useHasFix = () =>
  useAppSelector(state => selectFix(state) !== null);
