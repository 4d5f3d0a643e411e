import type { TFunction } from 'i18next';

import type { RequestFailure } from '~/lib/weather/request';

const TOO_MANY_REQUESTS = 429;

export function describeFailure(failure: RequestFailure, t: TFunction): string {
  switch (failure.cause) {
    case 'offline':
      return t('The forecast will update when you are back online.');
    case 'noResponse':
      return t('The weather service did not answer. The signal may be weak.');
    case 'errorStatus':
      return failure.status === TOO_MANY_REQUESTS
        ? t('The weather service has had too many requests. Try again later.')
        : t('The weather service reported error {{status}}. Try again later.', {
            status: failure.status,
          });
    case 'notJson':
      return t('The reply was not a forecast. This Wi-Fi may need a sign-in.');
    case 'noForecast':
      return t('The weather service sent no usable forecast.');
    case 'wrongClock':
      return t('The phone’s date looks wrong. Check its date and time.');
  }
}
