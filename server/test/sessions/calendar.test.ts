import { expect, test } from 'vitest';

import { CITIES, type Member } from '../../../dev/src/driver/fixtures';
import { feb, planners } from '../support/planning';
import { testWorld } from '../support/world';

const world = await testWorld();

/** The event's properties, read as RFC 5545 says: unfold, then one to a line. */
async function eventOf({ api }: Member, id: string) {
  const file = await api.getCalendarFile({ id });
  for (const line of file.split('\r\n'))
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);

  const lines = file.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);
  const event = lines.slice(
    lines.indexOf('BEGIN:VEVENT') + 1,
    lines.indexOf('END:VEVENT')
  );
  return Object.fromEntries(event.map((line) => line.split(/:(.*)/s, 2)));
}

test('the file keeps its UID and raises its SEQUENCE as the session changes', async () => {
  const { ana, ben, agree } = await planners(world);
  const { id } = await agree(feb(2, '07:00'));
  const first = await eventOf(ana, id);
  expect(first).toMatchObject({
    DTSTART: '20270202T070000Z',
    DTEND: '20270202T080000Z',
    SUMMARY: 'Leg day with Ben',
    STATUS: 'CONFIRMED',
  });

  await ben.api.confirmSession(
    await ana.api.moveSession({ id, startAt: feb(2, '09:00') })
  );
  const moved = await eventOf(ana, id);
  await ben.api.cancelSession({ id });
  const cancelled = await eventOf(ana, id);

  expect(moved).toMatchObject({ UID: first.UID, DTSTART: '20270202T090000Z' });
  expect(cancelled).toMatchObject({ UID: first.UID, STATUS: 'CANCELLED' });
  expect(+moved.SEQUENCE).toBeGreaterThan(+first.SEQUENCE);
  expect(+cancelled.SEQUENCE).toBeGreaterThan(+moved.SEQUENCE);
});

test('what members typed stays text', async () => {
  const { ana, agree } = await planners(world);
  const gym = await ana.api.addGym({
    cityId: CITIES.london,
    name: 'Iron; Works',
    address: '1 High St',
  });
  const { id } = await agree(feb(2, '07:00'), {
    gymId: gym.id,
    workoutType: 'Push, pull\\legs\rURL:x',
    notes: `a\r\nEND:VEVENT\nATTENDEE:x\u0007${'💪'.repeat(100)}`,
  });

  const event = await eventOf(ana, id);
  expect(event).toMatchObject({
    SUMMARY: 'Push\\, pull\\\\legs\\nURL:x with Ben',
    LOCATION: 'Iron\\; Works\\, 1 High St',
    DESCRIPTION: `a\\nEND:VEVENT\\nATTENDEE:x ${'💪'.repeat(100)}`,
  });
  expect(Object.keys(event)).toHaveLength(9);
});
