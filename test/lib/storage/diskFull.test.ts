import { isDiskFullError } from '~/lib/storage/diskFull';
import { createSimulatedDatabase } from '~dev/services/database';

it.each([
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.jpg” because the volume “User” is out of space.',
  'Error Domain=NSCocoaErrorDomain Code=640 "Das Volume ist voll."',
])('recognises "%s"', message => {
  expect(isDiskFullError(new Error(message))).toBe(true);
});

it("recognises SQLite's own error", async () => {
  const database = await createSimulatedDatabase();
  await database.execute('PRAGMA max_page_count = 1');

  const result = database.execute('CREATE TABLE item (name TEXT)');

  expect(await result.catch(isDiskFullError)).toBe(true);
});

it('does not take another failure for a full disk', () => {
  expect(isDiskFullError(new Error('disk I/O error'))).toBe(false);
});
