import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { RouteInput } from '@repfellow/contract';

import type { Member } from '../../dev/src/driver/fixtures';
import { button, choice, expect, openTab } from './test';

/** The day after START, at 07:00 in London. */
const TOMORROW_AT_7 = '2027-02-02T07:00:00.000Z';

type Pair = { ana: Member; ben: Member; chatId: string };
type Fields = Partial<RouteInput<'proposeSession'>>;

/** Ana proposes, through the API. */
export function proposed({ ana, chatId }: Pair, fields: Fields = {}) {
  return ana.api.proposeSession({
    id: randomUUID(),
    chatId,
    startAt: TOMORROW_AT_7,
    durationMin: 60,
    workoutType: 'Leg day',
    ...fields,
  });
}

/** Ana proposes and Ben confirms, through the API. */
export async function confirmed(pair: Pair, fields: Fields = {}) {
  const { id, revision } = await proposed(pair, fields);
  return pair.ben.api.confirmSession({ id, revision });
}

/** The cards of that workout, in a chat or on Schedule. */
export function cards(within: Pick<Page, 'getByRole'>, workout = 'Leg day') {
  return within.getByRole('group', { name: workout, exact: true });
}

export function waitingForMe(page: Page) {
  return page.getByRole('region', { name: 'Waiting for you' });
}

export async function openEditorWith(page: Page, name: string) {
  await openTab(page, 'Schedule');
  await button(page, 'New session').click();
  await button(page, name).click();
}

export async function openSession(page: Page, workout?: string) {
  await cards(page, workout).first().getByRole('button').first().click();
}

/** Sets the open date picker, as in `pickStart(page, '2 February', '07:00')`. */
export async function pickStart(page: Page, day: string, time: string) {
  const [hour, minute] = time.split(':');
  const sheet = page.getByRole('dialog');
  await choice(sheet, day).click();
  // Each choice builds on the one before, as drawn.
  await expect(choice(sheet, day)).toBeChecked();
  await sheet.getByLabel('Hour').selectOption({ label: hour });
  await expect(sheet.getByLabel('Hour')).toHaveValue(String(Number(hour)));
  await sheet.getByLabel('Minute').selectOption({ label: minute });
}
