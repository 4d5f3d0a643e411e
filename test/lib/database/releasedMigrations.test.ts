import { createHash } from 'node:crypto';

import { MIGRATIONS } from '~/lib/database/migrations';

// Phones that have applied a migration never run it again, so an edit would split the stored format in two.
it('keeps the migrations of format version 5 unchanged', () => {
  const releasedSql = JSON.stringify(MIGRATIONS.slice(0, 5));

  expect(createHash('sha256').update(releasedSql).digest('hex')).toBe(
    '05db24e990b5dea34932f99c7aeaf1ad905085cba48272546253499d26712b58',
  );
});
