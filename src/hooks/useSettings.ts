import type { Settings } from '~/lib/settings/schema';
import { useServices } from '~/services/context';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import { settingsChanged } from '~/store/settings';

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useAppSelector(state => state.settings[name]);

export const useChangeSettings = () => {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  return (changes: Partial<Settings>) => {
    const updatedAt = new Date(clock.getTimeMs()).toISOString();
    dispatch(settingsChanged({ ...changes, updatedAt }));
  };
};
