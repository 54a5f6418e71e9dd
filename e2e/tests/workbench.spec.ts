import { addDemoOnce, mountDemoReset } from '../../dev/src/demo';
import { button, expect, test } from '../support/test';

test('the dev panel signs in to the demo, moves the clock and resets it', async ({
  world,
  openApp,
}) => {
  test.slow();
  await addDemoOnce(world);
  await addDemoOnce(world);
  mountDemoReset(world);
  const page = await openApp(undefined, {
    viewport: { width: 1200, height: 900 },
  });
  const phone = page.frameLocator('iframe');

  await button(page, 'Sign in as Sam').click();
  await expect(button(phone, /^Connect with/).first()).toHaveAccessibleName(
    'Connect with Jonas'
  );
  await button(phone, 'Skip Jonas').click();
  await button(page, 'Next reminder').click();
  await expect(
    phone.getByRole('status', { name: 'Notification' })
  ).toContainText('Push with Lena');

  page.on('dialog', (dialog) => dialog.accept());
  await button(page, 'Reset the demo').click();
  await expect(button(page, 'Reset the demo')).toBeEnabled({
    timeout: 120_000,
  });
  await button(page, 'Sign in as Sam').click();
  await expect(button(phone, 'Skip Jonas')).toBeVisible();
  expect(await world.ctx.db.count('users')).toBe(60);
});
