import { registerRootComponent } from 'expo';

import type { SimulatedPhone } from '~dev/services';

import { createBrowserPhone } from './browser/createBrowserPhone';
import { Workspace } from './browser/Workspace';

declare global {
  interface Window {
    /** For end-to-end tests and the browser's console. */
    phone: SimulatedPhone;
  }
}

window.phone = createBrowserPhone();

registerRootComponent(() => <Workspace phone={window.phone} />);
