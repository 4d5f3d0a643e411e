import { screen } from '@testing-library/react-native';

import { createResponseBody } from '~test/support/weather';
import { launchWeather, resumeWith } from '~test/support/weatherScene';

const THREE_HOURS_LATER = '2027-06-12T16:32:10Z';
const risingBody = createResponseBody({}, index => ({
  pressure_msl: 1000 + index / 2,
}));

it('shows a fall of 7 hPa at sea with no signal', async () => {
  const phone = await launchWeather({
    simulator: { isOnline: false, altM: 2, pressureHpa: 1012 },
  });

  await resumeWith(phone, {
    time: THREE_HOURS_LATER,
    lat: 51.7,
    pressureHpa: 1005,
  });

  expect(screen.getByText('Falling 7.0 hPa in 3 h')).toBeOnTheScreen();
  expect(screen.getByText('From this phone’s barometer')).toBeOnTheScreen();
});

it('shows the forecast’s trend after a climb of 100 m', async () => {
  const phone = await launchWeather({ body: risingBody });

  await resumeWith(phone, {
    time: THREE_HOURS_LATER,
    altM: 228,
    pressureHpa: 998,
  });

  expect(screen.getByText('Rising 1.5 hPa in 3 h')).toBeOnTheScreen();
  expect(screen.getByText('From the forecast')).toBeOnTheScreen();
});

it('says what a trend needs while there is none', async () => {
  await launchWeather({ simulator: { isOnline: false } });

  expect(screen.getByText(/^A trend needs 3 hours/)).toBeOnTheScreen();
});
