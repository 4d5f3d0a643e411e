import { act, renderHook } from '@testing-library/react-native';

import { useKeepAwake } from '~/hooks/useKeepAwake';
import type { Fix } from '~/lib/geo/types';
import { useFixCollection } from '~/views/scenes/positionAverage/useFixCollection';

// The simulator would take minutes to report four hours of fixes.
const mockListeners = new Set<(fix: Fix) => void>();
const mockFixPipeline = {
  watchFixes(listener: (fix: Fix) => void) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
};
jest.mock('~/hooks/useRuntime', () => ({
  useRuntime: () => ({ fixPipeline: mockFixPipeline }),
}));
jest.mock('~/hooks/useKeepAwake', () => ({ useKeepAwake: jest.fn() }));

const FOUR_HOURS_S = 4 * 3600;
const FIX = {
  lat: 47.61,
  lon: -122.32,
  altM: null,
  accuracyM: 4,
  speedMs: 0,
  courseDeg: null,
};

function reportFixes(startS: number, endS: number) {
  act(() => {
    for (let timeS = startS; timeS < endS; timeS++) {
      mockListeners.forEach(listener =>
        listener({ ...FIX, time: timeS * 1000 }),
      );
    }
  });
}

it('collects no fix after four hours', () => {
  const { result } = renderHook(useFixCollection);
  reportFixes(0, FOUR_HOURS_S - 1);

  reportFixes(FOUR_HOURS_S - 1, FOUR_HOURS_S);
  reportFixes(FOUR_HOURS_S, FOUR_HOURS_S + 5);

  expect(result.current.average?.count).toBe(FOUR_HOURS_S);
});

it('lets the screen turn off after four hours', () => {
  renderHook(useFixCollection);

  reportFixes(0, FOUR_HOURS_S);

  expect(useKeepAwake).toHaveBeenLastCalledWith(false);
});

it('counts a fix that two sources report once', () => {
  const { result } = renderHook(useFixCollection);

  reportFixes(0, 1);
  reportFixes(0, 1);

  expect(result.current.average?.count).toBe(1);
});
