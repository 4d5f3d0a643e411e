import { awaitWithTimeout } from '~/lib/async/timeout';
import type { SqlDatabase } from '~/services/storage';

const CALL_TIMEOUT_MS = 15_000;

/** Makes every call settle, so that no screen waits for ever. A write that timed out can still be applied later. */
export function addCallTimeout(database: SqlDatabase): SqlDatabase {
  const limitCall = <Result>(call: Promise<Result>) =>
    awaitWithTimeout(call, 'database call', CALL_TIMEOUT_MS / 1000);

  return {
    query: (sql, parameters) => limitCall(database.query(sql, parameters)),
    execute: (sql, parameters) => limitCall(database.execute(sql, parameters)),
    executeTransaction: statements =>
      limitCall(database.executeTransaction(statements)),
  };
}
