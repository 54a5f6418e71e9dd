import { randomUUID } from 'node:crypto';
import { ALL_SLOTS, GOALS, LEVELS, STYLES } from '@repfellow/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CITIES } from '../../../dev/src/driver/fixtures';
import { addNewcomer } from '../../../dev/src/driver/newcomer';
import { plainPicture, sendPhoto } from '../../../dev/src/driver/pictures';
import { expectRefusal, testWorld } from '../support/world';

const world = await testWorld();

const PROFILE = {
  displayName: 'Kim',
  birthYear: 1995,
  cityId: CITIES.london,
  goals: ['strength'],
  level: 'beginner',
  styles: ['yoga'],
  slots: [{ weekday: 2, part: 'evening' }],
};

async function save(changes) {
  const { api } = await addNewcomer(world);
  await api.saveProfile({ ...PROFILE, ...changes });
  return api.getMe();
}

test('a profile is finished with its answers and a profile photo, not a gym photo', async () => {
  const { api } = await addNewcomer(world);
  const jpeg = await plainPicture().jpeg().toBuffer();

  expect((await api.saveProfile(PROFILE)).profileComplete).toBe(false);
  await sendPhoto(api, jpeg, { kind: 'gym' });
  expect((await api.getMe()).profileComplete).toBe(false);
  await sendPhoto(api, jpeg);
  expect((await api.getMe()).profileComplete).toBe(true);
});

test('any choice of goals, level, styles and times comes back as it was saved', async () => {
  const { api } = await addNewcomer(world);
  const choices = fc.record({
    goals: fc.subarray([...GOALS], { minLength: 1, maxLength: 3 }),
    level: fc.constantFrom(...LEVELS),
    styles: fc.subarray([...STYLES], { minLength: 1, maxLength: 5 }),
    slots: fc.subarray([...ALL_SLOTS], { minLength: 1 }),
  });
  await fc.assert(
    fc.asyncProperty(choices, async (chosen) => {
      expect(await api.saveProfile({ ...PROFILE, ...chosen })).toMatchObject(
        chosen
      );
    }),
    { numRuns: 30 }
  );
});

test.each([
  { displayName: '李明' },
  { displayName: "O'Néill" },
  { displayName: 'محمد' },
  { displayName: 'علی\u200cرضا' },
  { displayName: '💪'.repeat(30) },
  { bio: '💪'.repeat(300) },
  { bio: '<b>hi</b>' },
  { bio: 'Early starts.\nHappy to spot.' },
])('case 4: any script and any sign is kept as typed (%#)', async (typed) => {
  expect(await save(typed)).toMatchObject(typed);
});

test.each(['Ki\0m', 'Kim\ud83d', '\udcaaKim'])(
  'case 3: a name or bio with a NUL or half a surrogate pair is refused (%#)',
  async (typed) => {
    for (const field of ['displayName', 'bio'])
      await expectRefusal(
        save({ [field]: typed }),
        'invalid_input',
        /can’t be saved/
      );
  }
);

test('text is trimmed before it is measured', async () => {
  const name = 'x'.repeat(30);
  expect(await save({ displayName: `  ${name}\n`, bio: ' \n ' })).toMatchObject(
    { displayName: name, bio: '' }
  );
});

test.each([
  ['displayName', ' K '],
  ['displayName', 'x'.repeat(31)],
  ['displayName', '\u200b\u3164\u200b'],
  ['displayName', 'Kim\nLee'],
  ['displayName', 'Kim\u202e'],
  ['birthYear', 2010],
  ['birthYear', 1906],
  ['birthYear', 2 ** 40],
  ['birthYear', 1995.5],
  ['cityId', '999999999'],
  ['cityId', 'London'],
  ['gymId', randomUUID()],
  ['goals', []],
  ['goals', GOALS.slice(0, 4)],
  ['level', 'elite'],
  ['styles', STYLES.slice(0, 6)],
  ['slots', []],
  ['slots', [{ weekday: 7, part: 'morning' }]],
  ['bio', '💪'.repeat(301)],
])(
  'a bad %s is refused at that field, and changes nothing (%#)',
  async (field, value) => {
    const { api } = await world.member({ displayName: 'Before' });
    const before = await api.getMe();

    const refusal = await api
      .saveProfile({ ...PROFILE, [field]: value })
      .catch((error) => error);

    expect(refusal.code).toBe('invalid_input');
    expect(Object.keys(refusal.body.fields)).toEqual([field]);
    expect(await api.getMe()).toEqual(before);
  }
);

test('at exactly 18 the member confirms their age', async () => {
  await expectRefusal(
    save({ birthYear: 2009 }),
    'invalid_input',
    /18 or older/
  );
  expect((await save({ birthYear: 2009, confirmsAdult: true })).birthYear).toBe(
    2009
  );
});

test('a gym that is left out is removed', async () => {
  const { api } = await addNewcomer(world);
  const gym = await api.addGym({
    cityId: CITIES.london,
    name: 'Ironworks',
    address: '1 Forge Lane',
  });

  expect((await api.saveProfile({ ...PROFILE, gymId: gym.id })).gym.name).toBe(
    'Ironworks'
  );
  expect((await api.saveProfile(PROFILE)).gym).toBeNull();
});
