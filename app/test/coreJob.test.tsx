import { SAMPLE_PARTNER } from '../../dev/src/standIns/samples';
import { press } from './support/member';
import { testPhone } from './support/phone';

test('accepting a request leads to a proposal on the in-memory server', async () => {
  const phone = testPhone();
  const { requests, sessions } = phone.server.records;
  const id = '00000000-0000-4000-8000-0000000000b1';
  requests.incoming.set(id, {
    id,
    user: { ...SAMPLE_PARTNER, level: 'beginner', sameGym: false },
    note: 'Squats?',
    createdAt: new Date().toISOString(),
    expiresAt: '2999-01-01T00:00:00.000Z',
  });
  await phone.start();

  await press('Requests, 1 waiting');
  await press(/^Accept/);
  await press('Schedule');
  await press('New session');
  await press('Maya');
  await press('Propose session');

  expect(sessions).toMatchObject([
    { status: 'proposed', partner: { displayName: 'Maya' } },
  ]);
});
