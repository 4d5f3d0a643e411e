import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '~/services';
import type { SqlDatabase } from '~/services/storage';
import type { AppStore } from '~/store';

/** What each part of the runtime is built from. */
export interface RuntimeContext {
  services: Services;
  store: AppStore;
  database: SqlDatabase;
  queryClient: QueryClient;
}
