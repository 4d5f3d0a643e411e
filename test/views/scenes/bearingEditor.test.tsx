import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  pressButton,
} from '~test/support/app';
import { SEATTLE } from '~test/support/compass';
import { createBearingTarget } from '~test/support/storedState';

describe('the bearing keypad', () => {
  async function submitBearing(text: string) {
    await pressButton('Set bearing');
    await fireEventAsync.changeText(
      screen.getByLabelText('Degrees from magnetic north'),
      text,
    );
    await pressButton('Follow this bearing');
  }

  it.each([
    ['247', '247° M'],
    ['247,5', '247.5° M'],
  ])('sets %s exactly', async (text, expected) => {
    await launchApp();

    await submitBearing(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('names the range when the number is outside it', async () => {
    await launchApp();

    await submitBearing('400');

    expect(
      screen.getByText('A bearing is between 0° and 360°.'),
    ).toBeOnTheScreen();
  });

  it('takes the present heading', async () => {
    await launchApp({ simulator: { headingDeg: 33 } });
    await pressButton('Set bearing');

    await pressButton('Use heading');

    expect(screen.getByDisplayValue('33')).toBeOnTheScreen();
  });

  it('shows the heading that it would take, with its accuracy', async () => {
    await launchApp({ simulator: { headingDeg: 33, needsCalibration: true } });
    await advanceTime(1000);

    await pressButton('Set bearing');

    expect(screen.getByTestId('live-heading')).toHaveTextContent(
      'Heading33° M±35°',
    );
  });

  it('reverses the bearing', async () => {
    await launchApp({ target: createBearingTarget(247.5) });
    await pressButton('Set bearing');

    await pressButton('Reverse');

    expect(screen.getByDisplayValue('67.5')).toBeOnTheScreen();
  });

  it('keeps a typed bearing magnetic when the first fix brings true north', async () => {
    const phone = await launchApp({
      simulator: { ...SEATTLE, hasGpsSignal: false },
      settings: { north: 'true' },
    });
    await pressButton('Set bearing');
    await pressButton('Use heading');
    await phone.setSimulator({ hasGpsSignal: true });
    await advanceTime(1000);

    await pressButton('Follow this bearing');

    expect(screen.getByText('105° T')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await launchApp();
    await submitBearing('400');

    await pressButton('Close');
    await chooseMenuAction('Discard');

    expect(screen.getByText('Tap the dial to set a bearing')).toBeOnTheScreen();
  });
});
