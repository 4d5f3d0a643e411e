import type { TFunction } from 'i18next';

import type { RequestFailure } from '~/lib/weather/request';

export function describeFailure(failure: RequestFailure, t: TFunction): string {
  switch (failure) {
    case 'offline':
      return t('The forecast will update when you are back online.');
    case 'noResponse':
      return t('The weather service did not answer. The signal may be weak.');
    case 'errorStatus':
      return t('The weather service is busy or down. Try again later.');
    case 'malformedResponse':
      return t('The reply was not a forecast. This Wi-Fi may need a sign-in.');
    case 'wrongClock':
      return t('The phone’s date looks wrong. Check its date and time.');
  }
}
