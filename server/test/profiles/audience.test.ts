import { expect, test } from 'vitest';

import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

test('"only my gender" needs a gender, now and later', async () => {
  const { api } = await world.member();
  await expectRefusal(
    api.setVisibility({ findableBy: 'same_gender' }),
    'invalid_input',
    /gender/
  );

  await api.setVisibility({ findableBy: 'same_gender', gender: 'woman' });
  await world.setClock('2027-04-01T09:00:00Z');
  await expectRefusal(
    api.setVisibility({ findableBy: 'same_gender', gender: null }),
    'invalid_input'
  );
  expect(
    await api.setVisibility({ findableBy: 'everyone', gender: null })
  ).toMatchObject({ findableBy: 'everyone', gender: null });
});

test('a gender changes once in 30 days, and removing it is no way round', async () => {
  const { api } = await world.member();
  const choose = (gender) =>
    api.setVisibility({ findableBy: 'everyone', gender });
  expect((await choose('woman')).genderLockedUntil).toMatch(/^2027-03-03T09:0/);

  await world.setClock('2027-03-03T08:50:00Z');
  await expectRefusal(choose('man'), 'too_soon', /30 days/);
  await expectRefusal(choose(null), 'too_soon');
  await choose('woman');

  await world.setClock('2027-03-03T09:10:00Z');
  expect((await api.getMe()).genderLockedUntil).toBeNull();
  expect((await choose('non_binary')).gender).toBe('non_binary');
});

test('the setting itself changes at any time, and keeps a gender that is left out', async () => {
  const { api } = await world.member();
  await api.setVisibility({ findableBy: 'everyone', gender: 'man' });

  for (const findableBy of ['nobody', 'same_gender', 'everyone'])
    expect(await api.setVisibility({ findableBy })).toMatchObject({
      findableBy,
      gender: 'man',
    });
});

test('of two genders sent at the same moment, one is taken', async () => {
  const { api } = await world.member();
  const results = await Promise.allSettled(
    ['woman', 'man'].map((gender) =>
      api.setVisibility({ findableBy: 'same_gender', gender })
    )
  );
  expect(results.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});
