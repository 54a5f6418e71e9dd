// Takes docs/screenshots.png from the demo city.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { addDemoOnce } from '../../dev/src/demo';
import { DEMO_PASSWORD, demoEmail } from '../../dev/src/demo/logins';
import {
  buildWebApp,
  chromiumOptions,
  serveWebApp,
} from '../../dev/src/driver/browser';
import { startWorld } from '../../dev/src/driver/world';
import { openChatWith } from '../support/chat';
import { button, openTab } from '../support/test';

const viewport = { width: 390, height: 844 };
const GAP = 16;

await buildWebApp();
const world = await startWorld();
const browser = await chromium.launch(chromiumOptions());
try {
  serveWebApp(world);
  await addDemoOnce(world);
  const { token, user } = await world.guest.signIn({
    email: demoEmail('Sam'),
    password: DEMO_PASSWORD,
  });
  const page = await browser.newPage({
    viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  await page.addInitScript(
    (login) => sessionStorage.setItem('login', login),
    JSON.stringify({ token, userId: user.id })
  );

  const back = (): Promise<void> => button(page, 'Back').click();
  const steps = [
    () => page.goto(world.url),
    () => button(page, /^Jonas,/).click(),
    () => back().then(() => openChatWith(page, 'Maya')),
    () => button(page, 'Plan workout').click(),
    () =>
      back()
        .then(back)
        .then(() => openTab(page, 'Schedule')),
  ];
  const shots: Buffer[] = [];
  for (const step of steps) {
    await step();
    await page.waitForTimeout(3000);
    shots.push(await page.screenshot());
  }
  await sharp(shots, {
    join: { across: shots.length, shim: GAP, background: '#57504b' },
  })
    .png({ palette: true })
    .toFile('docs/screenshots.png');
} finally {
  await browser.close();
  await world.stop();
}
