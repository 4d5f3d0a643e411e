import { useTranslation } from 'react-i18next';

import { logError } from '~/lib/diagnostics/logError';
import type { Position } from '~/lib/geo/types';
import { formatLocationMessage } from '~/lib/location/message';
import { useServices } from '~/services/context';

import { useUnitFormatter } from './useFormatters';
import { useReadPosition } from './usePositionReading';

import { useSetting } from './useSettings';
import { useShareText } from './useShareText';
import { useToast } from './useToast';

/** The user's position is read when the message is sent, not when a menu opens. */
export type SharedLocation = { name?: string | null } & (
  { kind: 'user' } | { kind: 'point'; position: Position }
);

/** None of these needs a connection, and each reports its own failure. */
export const useLocationSharing = () => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const coordFormat = useSetting('coordFormat');
  const unitFormatter = useUnitFormatter();
  const readPosition = useReadPosition();
  const shareText = useShareText();
  const showToast = useToast();

  /** Returns null, and says why, if location access was lost after the user chose to send. */
  const buildText = (
    location: SharedLocation,
    destination: 'clipboard' | 'message',
  ) => {
    const format = { destination, coordFormat, unitFormatter, t };
    if (location.kind === 'point') {
      return formatLocationMessage(location, format);
    }

    const position = readPosition();
    if (position === null) showToast({ message: t('Location access is off') });
    return position && formatLocationMessage({ ...location, position }, format);
  };

  const copyLocation = (location: SharedLocation) => {
    const text = buildText(location, 'clipboard');
    if (text === null) return;

    sharing.copyText(text).then(
      () => showToast({ message: t('Coordinates copied') }),
      error => {
        logError('copyText', error);
        showToast({ message: t('The coordinates could not be copied.') });
      },
    );
  };

  const shareLocation = (location: SharedLocation) => {
    const text = buildText(location, 'message');
    if (text !== null) shareText(text);
  };

  const sendSms = (location: SharedLocation) => {
    const text = buildText(location, 'message');
    if (text === null) return;

    sharing.composeSms(text).catch(error => {
      logError('composeSms', error);
      showToast({
        message: t('This device cannot send SMS.'),
        action: { label: t('Share'), onPress: () => shareLocation(location) },
      });
    });
  };

  return { copyLocation, shareLocation, sendSms };
};
