import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadPosition } from '~/hooks/usePositionReading';
import { createDraftFromReading } from '~/lib/waypoints/draft';
import { useAppSelector } from '~/store/hooks';
import { selectIsFixStale, selectPositionReading } from '~/store/selectors';

import { CardLayout } from './CardLayout';
import { CardTitle } from './CardTitle';
import { SaveButton } from './SaveButton';
import { useUserPlaceName } from './useUserPlaceName';

/** The user's own position. Each action reads it anew. */
export const UserCard = memo(function UserCard() {
  const { t } = useTranslation();
  const readPosition = useReadPosition();
  const isStale = useAppSelector(selectIsFixStale);
  const isCoarse = useAppSelector(
    state => selectPositionReading(state)?.isCoarse,
  );
  const name = useUserPlaceName();

  const getTitle = () => {
    if (isStale) return t('Your last known position');
    if (isCoarse) return t('Your approximate position');
    return name ?? t('Your position');
  };

  const readDraft = () => {
    const reading = readPosition();
    return reading && { ...createDraftFromReading(reading, t), name };
  };

  return (
    <CardLayout
      title={<CardTitle title={getTitle()} />}
      location={{ kind: 'user', name }}
      saveButton={<SaveButton readDraft={readDraft} />}
    />
  );
});
