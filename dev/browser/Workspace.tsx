import { useMemo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { Root } from '~/root';
import { NativeTextContext } from '~/views/components/nativeText';
import type { SimulatedPhone } from '~dev/services';

import { SimulatorPanel } from './SimulatorPanel';
import { SCALED_TEXT_COMPONENTS } from './textScaling';

const PHONE_SIZE = { width: 390, height: 844 };
const MIN_WIDTH_FOR_PANEL = 880;

const NOTCH_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MAX_HOME_BUTTON_HEIGHT = 736;

/** The phone beside the simulator panel. In a narrow window the phone fills it. */
export const Workspace = ({ phone }: { phone: SimulatedPhone }) => {
  const windowSize = useWindowDimensions();
  const launchCount = useSyncExternalStore(
    phone.simulator.subscribe,
    () => phone.simulator.getState().launchCount,
  );
  const hasPanel = windowSize.width >= MIN_WIDTH_FOR_PANEL;
  const { width, height } = hasPanel ? PHONE_SIZE : windowSize;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <div className={hasPanel ? 'workspace' : 'workspace phone-only'}>
      <div className="phone" data-testid="phone" style={{ width, height }}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext
            value={
              height > MAX_HOME_BUTTON_HEIGHT
                ? NOTCH_INSETS
                : HOME_BUTTON_INSETS
            }
          >
            <NativeTextContext value={SCALED_TEXT_COMPONENTS}>
              <Root key={launchCount} services={phone.getProcessServices()} />
            </NativeTextContext>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      {hasPanel && <SimulatorPanel phone={phone} />}
    </div>
  );
};
