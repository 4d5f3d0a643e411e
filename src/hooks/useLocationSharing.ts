import { useTranslation } from 'react-i18next';

import { awaitWithTimeout } from '~/lib/async/timeout';
import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import type { Position } from '~/lib/geo/types';
import { formatShareText } from '~/lib/location/message';
import { useServices } from '~/services/context';

import { useSetting } from './useSettings';
import { useToast } from './useToast';

const COPY_TIMEOUT_MS = 10_000;

/** None of these needs a connection, and each reports its own failure. */
export const useLocationSharing = () => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const coordFormat = useSetting('coordFormat');
  const showToast = useToast();

  const copyCoordinates = (position: Position) => {
    const text = formatCoordinatesWithFallback(position, coordFormat);
    awaitWithTimeout(
      sharing.copyText(text),
      'sharing.copyText',
      COPY_TIMEOUT_MS / 1000,
    ).then(
      () => showToast({ message: t('Coordinates copied') }),
      () => showToast({ message: t('The coordinates could not be copied.') }),
    );
  };

  const shareLocation = (position: Position, placeName: string | null) => {
    sharing
      .shareText(formatShareText(position, placeName, t))
      .catch(() =>
        showToast({ message: t('The share sheet could not be opened.') }),
      );
  };

  const sendSms = (position: Position, placeName: string | null) => {
    sharing.composeSms(formatShareText(position, placeName, t)).catch(() =>
      showToast({
        message: t('This device cannot send SMS.'),
        action: {
          label: t('Share'),
          onPress: () => shareLocation(position, placeName),
        },
      }),
    );
  };

  return { copyCoordinates, shareLocation, sendSms };
};
