import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';
import { Touchable } from '~/views/components/Touchable';

const onPress = jest.fn<void, [name: string]>();

const tapAt = (name: string, pageX: number) =>
  fireEventAsync.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX, pageY: 700 },
  });

const getPressedNames = () => onPress.mock.calls.flat();

beforeEach(async () => {
  jest.useFakeTimers();
  onPress.mockClear();
  await renderAsync(
    <>
      <Touchable aria-label="Save" onPress={() => onPress('Save')} />
      <Touchable aria-label="Cancel" onPress={() => onPress('Cancel')} />
      <Touchable
        aria-label="Shutter"
        isRepeatable
        onPress={() => onPress('Shutter')}
      />
    </>,
  );
});

afterEach(() => jest.advanceTimersByTime(DOUBLE_TAP_WINDOW_MS));

it('acts once on a double tap', async () => {
  await tapAt('Save', 100);
  jest.advanceTimersByTime(300);
  await tapAt('Save', 110);

  expect(getPressedNames()).toEqual(['Save']);
});

it.each(['Cancel', 'Shutter'])(
  'ignores the second tap when %s has appeared under the finger',
  async name => {
    await tapAt('Save', 100);
    await tapAt(name, 100);

    expect(getPressedNames()).toEqual(['Save']);
  },
);

it('accepts an immediate tap on an adjacent control', async () => {
  await tapAt('Save', 100);
  await tapAt('Cancel', 144);

  expect(getPressedNames()).toEqual(['Save', 'Cancel']);
});

it('accepts a tap on the same point after 500 ms', async () => {
  await tapAt('Save', 100);
  jest.advanceTimersByTime(500);
  await tapAt('Save', 100);

  expect(getPressedNames()).toEqual(['Save', 'Save']);
});

it('accepts every tap on a repeatable control', async () => {
  await tapAt('Shutter', 100);
  await tapAt('Shutter', 100);

  expect(getPressedNames()).toEqual(['Shutter', 'Shutter']);
});

it('accepts a screen reader’s press, which has no coordinates', async () => {
  await tapAt('Save', 100);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Cancel' }), {
    nativeEvent: {},
  });

  expect(getPressedNames()).toEqual(['Save', 'Cancel']);
});
