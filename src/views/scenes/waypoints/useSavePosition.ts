import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionMenu, type MenuAction } from '~/hooks/useActionMenu';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useSaveWaypoint } from '~/hooks/useSaveWaypoint';
import type { Fix } from '~/lib/geo/types';
import { getFixAgeMs } from '~/lib/location/fixAge';
import { toUsableFix } from '~/lib/stats/plausibility';
import { useServices } from '~/services/context';
import { useAppStore } from '~/store/hooks';
import { selectIsFixStale } from '~/store/selectors';
import { formatDuration } from '~/util/duration';
import { SECOND_MS } from '~/util/time';

interface Options {
  onSaved: () => void;
  /** Offered when the fix is missing, stale or coarse. */
  alternative: MenuAction;
}

/** Saves the fix at once if it is recent and accurate, and asks first otherwise. */
export const useSavePosition = ({ onSaved, alternative }: Options) => {
  const { t } = useTranslation();
  const { clock } = useServices();
  const store = useAppStore();
  const notice = useLocationNotice();
  const showMenu = useActionMenu();
  const { formatAccuracy } = useUnitFormatter();
  const { saveWaypoint } = useSaveWaypoint();
  const [isSaving, setIsSaving] = useState(false);

  const saveFix = async (fix: Fix) => {
    setIsSaving(true);
    if (await saveWaypoint(fix)) onSaved();
    setIsSaving(false);
  };

  const confirmSave = (fix: Fix, title: string, message: string) =>
    showMenu({
      title,
      message,
      actions: [
        {
          label: t('Save anyway'),
          icon: 'flag-outline',
          onPress: () => void saveFix(fix),
        },
        alternative,
      ],
    });

  const explainMissingFix = () =>
    showMenu({
      title: notice?.title,
      message: t('There is no position to save yet.'),
      actions: notice?.action
        ? [{ ...notice.action, icon: notice.icon }, alternative]
        : [alternative],
    });

  const savePosition = () => {
    const { fix, observedAtMs } = store.getState().location;
    const isFixStale = selectIsFixStale(store.getState());
    if (fix === null || observedAtMs === null) return explainMissingFix();
    const accuracy = formatAccuracy(fix.accuracyM);

    if (isFixStale) {
      const ageS = getFixAgeMs(observedAtMs, clock.getTimeMs()) / SECOND_MS;
      return confirmSave(
        fix,
        t('Your position is out of date'),
        t(
          'It was measured {{duration}} ago, to {{accuracy}}. You may have moved since.',
          { duration: formatDuration(ageS, t), accuracy },
        ),
      );
    }
    if (toUsableFix(fix) === null) {
      return confirmSave(
        fix,
        t('Your position is approximate'),
        t(
          'It is only accurate to {{accuracy}}, so you may not find this spot again.',
          { accuracy },
        ),
      );
    }
    void saveFix(fix);
  };

  return { isSaving, savePosition };
};
