import { useTranslation } from 'react-i18next';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useTargetActions } from '~/hooks/useTargetActions';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppStore } from '~/store/hooks';
import { formatDirection, roundDirectionDeg } from '~/util/direction';

import { useDialDirectionSelector } from '../steering';

/** Returns a function that sets the bearing to the dial's reading at a screen angle. It asks before it ends guidance. */
export const useSetBearingFromDial = (feed: HeadingFeed) => {
  const { t } = useTranslation();
  const store = useAppStore();
  const showMenu = useActionMenu();
  const selectDirection = useDialDirectionSelector(feed);
  const { setBearing } = useTargetActions();

  return (screenAngleDeg: number) => {
    const direction = selectDirection({ estimate: feed.getLatestEstimate() });
    if (direction === null) return;

    const angleDeg = roundDirectionDeg(direction.angleDeg + screenAngleDeg);
    const bearing = { ...direction, angleDeg };
    const { target } = store.getState();
    if (target === null || target.kind === 'bearing')
      return setBearing(bearing);

    showMenu({
      title: t('Stop guiding to {{name}}?', { name: target.name }),
      actions: [
        {
          label: t('Follow bearing {{bearing}}', {
            bearing: formatDirection(bearing),
          }),
          icon: 'navigate-outline',
          onPress: () => setBearing(bearing),
        },
      ],
    });
  };
};
