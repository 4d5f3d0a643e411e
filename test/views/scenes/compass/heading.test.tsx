import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  pressButton,
} from '~test/support/app';

it('shows a heading', async () => {
  await launchApp();
  expect(screen.getByTestId('heading')).toHaveTextContent('90°');
});
it('shares', async () => {
  const p = await launchApp();
  await advanceTime(5000);
  await pressButton('Share position');
  await chooseMenuAction('Copy');
  expect(p.eventLog.getDetails('copy')).toEqual(['51.500000, -0.120000']);
});
