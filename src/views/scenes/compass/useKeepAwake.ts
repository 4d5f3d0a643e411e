import { useEffect } from 'react';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useServices } from '~/services/context';

export const useKeepAwake = () => {
  const { display } = useServices();
  const isActive = useIsSceneActive();

  useEffect(() => {
    if (isActive) return display.keepAwake();
  }, [display, isActive]);
};
