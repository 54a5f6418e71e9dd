import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';

import { button, expect, test } from '../test';
import { layoutFaults, scaleText } from './inPage';

const PHONES = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];
/** Large is about the most that iOS offers. No word up to `longestWord` letters may break. */
const TEXT_SIZES = [
  { text: 'large', scale: 3, longestWord: 10 },
  { text: 'usual', scale: 1, longestWord: 16 },
];

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * Waits for `landmark`, and checks what is in front on both phones at both text
 * sizes. With SCREENSHOTS set to a folder, it saves a picture of each there.
 */
export function audit(name: string, landmark: Locator) {
  const page = landmark.page();
  const folder = process.env.SCREENSHOTS;

  return test.step(name, async () => {
    await expect(landmark.first()).toBeVisible();
    for (const phone of PHONES) {
      await page.setViewportSize(phone);
      for (const { text, scale, longestWord } of TEXT_SIZES) {
        const shape = `${name}-${phone.width}-${text}`;
        await expect
          .configure({ soft: true, timeout: 3000 })
          .poll(async () => {
            await page.evaluate(scaleText, scale);
            return page.evaluate(layoutFaults, longestWord);
          }, shape)
          .toEqual([]);
        if (folder)
          await page.screenshot({ path: path.join(folder, `${shape}.png`) });
      }
    }
    expect.soft(await accessFaults(page), name).toEqual([]);
  });
}

export function sheet(page: Page, title: string) {
  return page.getByRole('dialog', { name: title });
}

/** Opens a sheet with that button, audits it and closes it. */
export async function auditSheet(name: string, opener: Locator) {
  const front = opener.page().getByRole('dialog').last();
  await opener.click();
  await audit(name, front);
  await button(front, 'Close').click();
}
