import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '~/store/hooks';
import { selectIsForeground } from '~/store/selectors';

/** True while the user can see this scene. Sensors, cameras and timers run only then. */
export const useIsSceneActive = () => {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);

  return isFocused && isForeground;
};
