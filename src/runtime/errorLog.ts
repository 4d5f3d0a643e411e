import { z } from 'zod';

import { createSerialQueue } from '~/lib/async/serialQueue';
import { describeError } from '~/lib/diagnostics/describeError';
import { setErrorReceiver, type ErrorReport } from '~/lib/diagnostics/logError';
import type { Services } from '~/services';

const STORAGE_KEY = 'errorLog';
const MAX_ENTRY_COUNT = 100;

const entrySchema = z.object({
  operationName: z.string(),
  description: z.string(),
  /** Of the latest occurrence. */
  timeMs: z.number(),
  count: z.number(),
});

export type ErrorLogEntry = z.infer<typeof entrySchema>;

/** Keeps the latest of `logError`'s reports and of the uncaught errors on the phone. A repeated error is one entry with a count. */
export function createErrorLog({
  clock,
  keyValueStorage,
  system,
}: Pick<Services, 'clock' | 'keyValueStorage' | 'system'>) {
  const enqueueTask = createSerialQueue();
  let entries: ErrorLogEntry[] = [];

  function addEntry(entry: ErrorLogEntry) {
    const earlier = entries.find(
      ({ operationName, description }) =>
        operationName === entry.operationName &&
        description === entry.description,
    );
    entries = [
      ...entries.filter(other => other !== earlier),
      { ...entry, count: entry.count + (earlier?.count ?? 0) },
    ].slice(-MAX_ENTRY_COUNT);
  }

  const addReport = (report: ErrorReport) =>
    addEntry({ ...report, timeMs: clock.getTimeMs(), count: 1 });

  /** A failure is recorded in memory only, because another write would fail again. */
  function runStorageTask(operationName: string, runTask: () => Promise<void>) {
    return enqueueTask(runTask).catch(error =>
      addReport({ operationName, description: describeError(error) }),
    );
  }

  void runStorageTask('readErrorLog', async () => {
    const text = await keyValueStorage.getItem(STORAGE_KEY);
    const newEntries = entries;
    entries = z.array(entrySchema).parse(JSON.parse(text ?? '[]'));
    newEntries.forEach(addEntry);
  });

  function storeReport(report: ErrorReport) {
    addReport(report);
    return runStorageTask('writeErrorLog', () =>
      keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(entries)),
    );
  }

  setErrorReceiver(storeReport);
  system.interceptUncaughtErrors(error =>
    storeReport({
      operationName: 'uncaught',
      description: describeError(error),
    }),
  );

  return {
    /** Oldest first. */
    listEntries: (): readonly ErrorLogEntry[] => entries,
  };
}

export type ErrorLog = ReturnType<typeof createErrorLog>;
