import { expect, test } from 'vitest';

import { sendPhoto } from '../../dev/src/driver/pictures';
import { PICTURE } from '../../dev/src/driver/scene';
import { expectRefusal, testWorld } from './support/world';

const world = await testWorld();

function post(path, body, headers = {}) {
  return fetch(world.url + path, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
}

test('a member is known by their token, and a guest is turned away', async () => {
  const kim = await world.member();
  expect(await kim.api.getMe()).toMatchObject({
    id: kim.id,
    city: { name: 'London' },
    profileComplete: true,
  });
  await expectRefusal(world.guest.getMe(), 'unauthenticated');
  await expect(world.connect({ token: 'wrong' })).rejects.toMatchObject({
    data: { code: 'unauthenticated' },
  });
});

test('a token ends after 90 days unused, and use keeps it alive', async () => {
  const [idle, busy] = [await world.member(), await world.member()];
  await world.setClock('2027-04-01T09:00:00Z');
  await busy.api.getMe();
  await world.setClock('2027-05-03T09:00:00Z');
  await expectRefusal(idle.api.getMe(), 'unauthenticated');
  expect((await busy.api.getMe()).id).toBe(busy.id);
});

test.each([
  ['cut-off JSON', '{"email":', 400, 'invalid_input'],
  ['a list', '[]', 400, 'invalid_input'],
  [
    'deep nesting',
    `{"email":${'['.repeat(9000)}${']'.repeat(9000)}}`,
    400,
    'invalid_input',
  ],
  ['too much', JSON.stringify({ email: 'x'.repeat(40_000) }), 413, 'too_large'],
])('a body of %s is refused', async (_, body, status, code) => {
  const response = await post('/auth/login', body);
  expect([response.status, (await response.json()).code]).toEqual([
    status,
    code,
  ]);
});

test('a bad field is named', async () => {
  await expect(
    world.guest.signIn({ email: 'kim', password: 'long enough' })
  ).rejects.toMatchObject({
    body: { fields: { email: expect.stringContaining('email address') } },
  });
});

test('an unknown path and a malformed id are both not found', async () => {
  const kim = await world.member();
  expect((await post('/nowhere', '{}')).status).toBe(404);
  await expectRefusal(kim.api.getMember({ id: 'nope' }), 'not_found');
});

test('open apps hear when the dev clock moves', async () => {
  const phone = await world.connect(await world.member());
  await world.setClock('2027-02-02T10:00:00Z');
  await expect
    .poll(() => phone.received('clock').at(-1)?.now)
    .toMatch(/^2027-02-02T10:00/);
});

test('a foreign web page gets nothing from the dev routes', async () => {
  const response = await fetch(`${world.url}/dev/mail`, {
    headers: { origin: 'https://example.com' },
  });
  expect(response.status).toBe(403);
});

test('a form with an index in a field’s name is refused', async () => {
  const { api } = await world.member();
  await expectRefusal(
    sendPhoto(api, PICTURE, { 'a[4294967294]': 'x' }),
    'invalid_input'
  );
});
