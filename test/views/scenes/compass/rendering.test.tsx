import { renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { Root } from '~/root';
import { advanceTime, createTestPhone, PhoneFrame } from '~test/support/app';
import { createBearingTarget } from '~test/support/storedState';

const SAMPLE_INTERVAL_MS = 20;

async function launchTurningPhone() {
  const { services } = createTestPhone({
    simulator: { turnRateDegS: 30, hasSensorNoise: true, hasGpsSignal: false },
    target: createBearingTarget(300),
  });
  const onRender = jest.fn();
  await renderAsync(
    <Profiler id="app" onRender={onRender}>
      <Root services={services} />
    </Profiler>,
    { wrapper: PhoneFrame },
  );
  await advanceTime(500);
  onRender.mockClear();
  return onRender;
}

it('commits at most 10 times a second for the heading, and once for the clock', async () => {
  const onRender = await launchTurningPhone();

  await advanceTime(1000, SAMPLE_INTERVAL_MS);

  expect(onRender.mock.calls.length).toBeGreaterThanOrEqual(10);
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(11);
});

it('does not re-render the rest of the screen while the phone turns', async () => {
  await launchTurningPhone();
  // A component that renders again gives its host element a new props object.
  const getProps = () =>
    [
      screen.getByTestId('dial'),
      screen.getByTestId('guidance'),
      screen.getByLabelText(/^Position/),
      screen.getByLabelText(/^Altitude/),
      screen.getByLabelText(/^Pressure/),
      screen.getByText('Reset stats'),
    ].map(element => element.props);
  const propsBefore = getProps();

  await advanceTime(2000, SAMPLE_INTERVAL_MS);

  expect(getProps().filter(props => !propsBefore.includes(props))).toEqual([]);
});
