import { randomUUID } from 'node:crypto';
import {
  INVITE_ALPHABET,
  INVITE_LENGTH,
  REFUSAL_STATUS,
} from '@repfellow/contract';
import pg from 'pg';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { fileReport } from '../../../dev/src/driver/accounts';
import { callRoute } from '../../../dev/src/driver/http';
import { newScene } from '../../../dev/src/driver/scene';
import {
  CALL_NAMES,
  isEvent,
  validInput,
} from '../../../dev/src/driver/validCalls';
import { tableDigests } from '../../../dev/src/server/tableDigests';
import { UserRow } from '../../src/db/entities';
import { testWorld } from '../support/world';
import { ACCESS } from './table';

const world = await testWorld();
const newModerator = () => world.member({ role: 'moderator' });
const inspector = new pg.Client(world.databaseUrl);
await inspector.connect();
afterAll(() => inspector.end());
const storedNow = () =>
  tableDigests(inspector, ['cities', 'outbox', 'socket_io_attachments']);

// Leaves the next Ana on the first page of Discover.
afterEach(async () => {
  await world.ctx.db.update(
    UserRow,
    { findableBy: 'everyone' },
    { findableBy: 'nobody' }
  );
});

const TOKEN_OF = {
  guest: () => undefined,
  stranger: async () => (await world.member()).token,
  async blocked({ ana, ben }) {
    await ana.api.block({ userId: ben.id });
    return ben.token;
  },
  async suspended({ ana, ben }) {
    const { api } = await newModerator();
    await api.decideReport({
      id: await fileReport(ana, ben),
      verdict: 'suspend',
    });
    return ben.token;
  },
  member: ({ ben }) => ben.token,
  moderator: async () => (await newModerator()).token,
};

async function overHttp(name, token, input) {
  const response = await callRoute(world.url, token, name, input);
  const body = await response.text();
  const outcome = response.ok ? 'ok' : JSON.parse(body).code;
  expect(response.status).toBe(REFUSAL_STATUS[outcome] ?? 200);
  return { outcome, body, headers: [...response.headers.keys()] };
}

async function overSocket(name, token, input) {
  const ack = await world.connect({ token }).then(
    ({ socket }) =>
      socket.emitWithAck(name, input).finally(() => socket.close()),
    (denial) => ({ error: denial.data })
  );
  return {
    outcome: 'error' in ack ? ack.error.code : 'ok',
    body: JSON.stringify(ack),
  };
}

/** The same input, with ids and an invite code that name nothing. */
function namingNothing(input) {
  return {
    ...JSON.parse(
      JSON.stringify(input).replace(/[\da-f-]{36}/g, () => randomUUID())
    ),
    code: INVITE_ALPHABET.slice(0, INVITE_LENGTH),
  };
}

test('every route and socket event has a row', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(CALL_NAMES.toSorted());
});

describe.each(CALL_NAMES)('%s', (name) => {
  const call = isEvent(name) ? overSocket : overHttp;

  test.each(Object.keys(TOKEN_OF))('as %s', async (caller) => {
    const expected = ACCESS[name][caller];
    const scene = await newScene(world);
    const input = await validInput(name, scene);
    const token = await TOKEN_OF[caller](scene);
    const before = expected !== 'ok' && (await storedNow());

    const answer = await call(name, token, input);

    expect(answer.outcome).toBe(expected === 'ignored' ? 'ok' : expected);
    expect(answer.body).not.toContain(`${scene.ana.id}@`);
    if (before) expect(await storedNow()).toEqual(before);
    if (expected === 'not_found' || expected === 'ignored')
      expect(await call(name, token, namingNothing(input))).toEqual(answer);
    if (caller === 'blocked') {
      expect(answer.body).not.toContain(scene.ana.displayName);
      expect(answer.body).not.toMatch(/\bblock/i);
    }
  });
});
