import { createContext } from 'react';

import type { Runtime } from '~/runtime';
import { useRequiredContext } from '~/services/context';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = () => useRequiredContext(RuntimeContext);

/** The database, migrated to the current format. Only the files of hooks/data use it. */
export const useDatabase = () => useRuntime().database;
