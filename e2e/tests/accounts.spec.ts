import {
  addAccount,
  mailedCode,
  PASSWORD,
} from '../../dev/src/driver/accounts';
import { savedOnPhone } from '../support/network';
import { signUp } from '../support/signUp';
import {
  button,
  expect,
  field,
  heading,
  openFromMe,
  openTab,
  shown,
  test,
} from '../support/test';

async function signIn(page, { email, password }) {
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('a first sign-in, by email or with Apple, leads to onboarding', async ({
  world,
  openApp,
}) => {
  const byEmail = await openApp();
  await signUp(world, byEmail, 'kim@example.com');
  await expect(shown(byEmail, 'Step 1 of 4')).toBeVisible();

  const withApple = await openApp();
  await button(withApple, 'Continue with Apple').click();
  await button(withApple, 'alex.preview@example.com').click();
  await expect(shown(withApple, 'Step 1 of 4')).toBeVisible();
});

test('a mistyped address can be corrected, and a late code sent again', async ({
  world,
  openApp,
}) => {
  const page = await openApp();
  await button(page, 'Sign up with email').click();
  await field(page, 'Email').fill('kmi@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Send my code').click();
  await expect(shown(page, 'We wrote to kmi@example.com')).toBeVisible();

  await button(page, 'Back').click();
  await field(page, 'Email').fill('kim@example.com');
  await button(page, 'Send my code').click();
  await expect(shown(page, 'We wrote to kim@example.com')).toBeVisible();

  await world.setClock('2027-02-01T09:30:00Z');
  await field(page, 'Code').fill(mailedCode(world, 'kim@example.com'));
  await button(page, 'Create account').click();
  await expect(shown(page, 'This code no longer works')).toBeVisible();

  await button(page, 'Send a new code').click();
  await expect(field(page, 'Code')).toBeEmpty();
  await field(page, 'Code').fill(mailedCode(world, 'kim@example.com'));
  await button(page, 'Create account').click();
  await expect(shown(page, 'Step 1 of 4')).toBeVisible();
});

test('a password reset signs this phone in and the other one out', async ({
  world,
  openApp,
}) => {
  const kim = await addAccount(world, { email: 'kim@example.com' });
  const oldPhone = await openApp(kim);
  await expect(heading(oldPhone, 'Discover')).toBeVisible();

  const page = await openApp();
  await signIn(page, { ...kim.credentials, password: 'forgotten' });
  await expect(shown(page, 'The email or password isn’t right.')).toBeVisible();
  await button(page, 'Forgot password?').click();
  await button(page, 'Send my code').click();
  await field(page, 'New password').fill('deadlifts on friday');
  await field(page, 'Code').fill(mailedCode(world, 'kim@example.com'));
  await button(page, 'Save and sign in').click();

  await expect(heading(page, 'Discover')).toBeVisible();
  await expect(heading(oldPhone, 'Repfellow')).toBeVisible();
});

test('signing out leaves nothing on the phone, and signing in leads to Discover', async ({
  world,
  openApp,
}) => {
  const kim = await addAccount(world);
  const page = await openApp(kim);
  await savedOnPhone(page, kim.id);
  await openFromMe(page, 'Settings');
  await button(page, 'Sign out').click();

  await expect(heading(page, 'Repfellow')).toBeVisible();
  await expect
    .poll(() => page.evaluate('JSON.stringify([localStorage, sessionStorage])'))
    .not.toContain(kim.id);
  await signIn(page, kim.credentials);
  await expect(heading(page, 'Discover')).toBeVisible();
});

test('deleting an account asks first, and leaves a buddy a read-only chat', async ({
  world,
  openApp,
}) => {
  const { ana, ben, chatId } = await world.buddies();
  await (await world.connect(ana)).say(chatId, 'I’m moving away');
  const buddy = await openApp(ben);
  await openTab(buddy, 'Buddies');
  await button(buddy, /^(Chat with )?Ana/).click();
  await expect(button(buddy, 'Plan workout')).toBeVisible();

  const page = await openApp(ana);
  await openFromMe(page, 'Settings');
  await button(page, 'Delete account').click();
  await button(page, 'Keep my account').click();
  expect((await ana.api.getMe()).status).toBe('active');
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();

  await expect(heading(page, 'Repfellow')).toBeVisible();
  await expect(shown(buddy, 'Former member').first()).toBeVisible();
  await expect(shown(buddy, 'I’m moving away')).toBeVisible();
  await expect(button(buddy, 'Plan workout')).toBeHidden();
});
