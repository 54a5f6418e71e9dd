import { PASSWORD } from '../../dev/src/driver/accounts';
import { addNewcomer } from '../../dev/src/driver/newcomer';
import { audit, auditSheet, sheet } from '../support/audit';
import { GYM, longText, NAMES } from '../support/audit/longTexts';
import { answerFirstSteps, chooseFile } from '../support/onboarding';
import {
  button,
  field,
  heading,
  inSheet,
  shown,
  test,
  tick,
} from '../support/test';

const EMAIL = 'maximiliana.featherstone.wolff@members.example.com';

test('every screen: signing up and in', async ({ openApp }) => {
  const page = await openApp();
  await audit('welcome', heading(page, 'Repfellow'));

  await button(page, 'Sign up with email').click();
  await button(page, 'Send my code').click();
  await audit('sign-up', page.getByRole('alert'));
  await field(page, 'Email').fill(EMAIL);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Send my code').click();
  await audit('sign-up-code', field(page, 'Code'));

  await page.reload();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(EMAIL);
  await audit('sign-in', heading(page, 'Welcome back'));
  await button(page, 'Forgot password?').click();
  await audit('lost-password', heading(page, 'Reset your password'));
  await button(page, 'Send my code').click();
  await audit('new-password', field(page, 'Code'));
});

test('every screen: the first steps of onboarding', async ({
  world,
  openApp,
}) => {
  const page = await openApp(await addNewcomer(world));
  await field(page, 'Name').fill(NAMES.me);
  await field(page, 'Birth year').fill('2009');
  await button(page, 'Continue').click();
  await audit('step-1', page.getByRole('alert'));

  await button(page, /^City:/).click();
  await field(page, 'Search cities').fill('Lond');
  await audit('city-search', inSheet(page, /^London/));
  await inSheet(page, /^London/)
    .first()
    .click();
  await tick(page, 'I am 18 or older').click();
  await button(page, 'Continue').click();
  await tick(page, 'General fitness').click();
  await audit('step-2', heading(page, 'Step 2 of 4'));
});

test('every screen: the last steps of onboarding', async ({
  world,
  openApp,
}) => {
  await (await world.member()).api.addGym(GYM);
  const page = await openApp(await addNewcomer(world));
  await answerFirstSteps(page, { name: NAMES.me });
  await tick(page, 'Before work').click();
  await audit('step-3', heading(page, 'Step 3 of 4'));

  await button(page, 'Continue').click();
  await field(page, 'Bio').fill(longText(300));
  await button(page, /^Home gym:/).click();
  await audit('gym-search', inSheet(page, /^Hammersmith/));
  await button(page, 'Add my gym').click();
  await field(page, 'Gym name').fill(GYM.name);
  await field(page, 'Address').fill('220 Great Western Road');
  await audit('gym-new', sheet(page, 'Add my gym'));
  await button(page, 'Add gym').click();
  await audit('gym-twins', sheet(page, 'Is it one of these?'));
  await inSheet(page, /^Hammersmith/).click();
  await audit('step-4', shown(page, GYM.name));

  await button(page, 'Continue').click();
  await audit('notifications', sheet(page, 'Notifications'));
  await button(page, 'Not now').click();
  await button(page, 'Add a profile photo').click();
  await audit('photo-source', sheet(page, 'Add a profile photo'));
  await chooseFile(page);
  await audit('step-photos', button(page, 'Edit profile photo 1'));
  await auditSheet('photo-menu', button(page, 'Edit profile photo 1'));
});
