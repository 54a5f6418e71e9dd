import { expect, test } from 'vitest';

import { apiPage } from '../src/docs/apiPage';

test('docs/api.md is current (npm run docs:api rewrites it)', async () => {
  await expect(apiPage()).toMatchFileSnapshot('../../docs/api.md');
});
