import type { Position } from '~/lib/geo/types';

import { formatFormerProject } from './describePhoto';
import { formatPhotoValues, type StampFormat } from './photoValues';
import type { Photo } from './types';

export interface PhotoField {
  label: string;
  text: string;
  /** Set on the field that shows it. */
  position?: Position;
}

/** The rows of the photo's details and of its entry in a report. A field that was off or missing has none. */
export function listPhotoFields(
  photo: Photo,
  format: StampFormat,
): PhotoField[] {
  const { t } = format;
  const { lat, lon } = photo;
  const values = formatPhotoValues(photo, format);
  const joinTexts = (texts: (string | null)[], separator: string) =>
    texts.filter(text => text !== null).join(separator);

  return [
    {
      label: t('Taken'),
      text: joinTexts([values.localTime, values.gmtTime], '\n'),
    },
    { label: t('Place'), text: values.placeName ?? '' },
    {
      label: t('Position'),
      // The no-break space keeps the accuracy's number with its unit.
      text: joinTexts(
        [values.coordinates, values.accuracy?.replace(' ', '\u00A0') ?? null],
        ' ',
      ),
      position: lat === null || lon === null ? undefined : { lat, lon },
    },
    { label: t('Altitude'), text: values.altitude ?? '' },
    { label: t('Facing'), text: values.heading ?? '' },
    { label: t('Tilt'), text: values.elevation ?? '' },
    { label: t('Stamped as'), text: formatFormerProject(photo) ?? '' },
  ].filter(field => field.text !== '');
}
