import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { createDeviceServices } from '~/device';
import { Root } from '~/root';
import { ensureStartup } from '~/runtime/startup';

void preventAutoHideAsync();

const services = createDeviceServices();
// A recording can run without a screen, so the runtime does not wait for the root component.
ensureStartup(services);

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(Root, { services }),
  ),
);
