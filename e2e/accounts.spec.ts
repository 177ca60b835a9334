import type { AppDriver } from './support/AppDriver';
import { createEmailAddress, expect, signInToApi, test, waitForCode } from './support/test';
import { generateTotpCode, setUpTwoStep } from './support/twoStep';

async function openSettings(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton('Settings');
}

test('a forgotten password is reset with the emailed code', async ({ app, secondApp, firm }) => {
  await secondApp.signIn(firm.admin);
  await app.open();
  await app.getField('Email').fill(firm.admin.email);
  await app.pressButton('Forgot password');
  await app.pressButton('Send code');
  await app.getField('Code').fill(await waitForCode(firm.admin.email, /reset/));
  await app.getField('New password').fill('a+b=c%20d&e ');
  await app.pressButton('Change password');
  await app.pressButton('Continue');

  await expect(app.getText('No jobs yet')).toBeVisible();
  await expect(secondApp.getText(/You’ve been signed out/)).toBeVisible();
});

test('a new email address is confirmed with the emailed code', async ({ app, firm }) => {
  const email = createEmailAddress();
  await app.signIn(firm.admin);
  await openSettings(app);
  await app.pressButton('Change email');
  await app.getField('New email').fill(email);
  await app.getField('Current password').fill(firm.admin.password);
  await app.pressButton('Send code');
  await app.getField('Code').fill(await waitForCode(email));
  await app.pressButton('Change email');

  await expect(app.getText('Email changed')).toBeVisible();
  await expect(signInToApi({ ...firm.admin, email })).resolves.toBeDefined();
});

test('two-step sign-in is set up and then asked for', async ({ app, secondApp, firm }) => {
  await app.signIn(firm.admin);
  await openSettings(app);
  await app.pressButton(/^Two-step sign-in/);
  const { secret } = await setUpTwoStep(app, firm.admin.password);
  await expect(app.getText('10 left')).toBeVisible();

  await secondApp.open();
  await secondApp.getField('Email').fill(firm.admin.email);
  await secondApp.getField('Password').fill(firm.admin.password);
  await secondApp.pressButton('Sign in');
  // The set-up used the current period's code.
  await secondApp.getField('Code').fill(generateTotpCode(secret, 1));
  await secondApp.pressButton('Verify');
  await expect(secondApp.getText('No jobs yet')).toBeVisible();
});

test('requiring two-step stops staff until they set it up', async ({ app, secondApp, firm }) => {
  const preparer = await firm.addMember('Sam Patel');
  await Promise.all([app.signIn(firm.admin), secondApp.signIn(preparer)]);
  await app.openTab('More');
  await app.pressButton('Firm details');
  await app.page.getByRole('switch', { name: 'Require two-step sign-in' }).click();
  await app.pressButton('Set up');
  await setUpTwoStep(app, firm.admin.password);
  await app.pressButton('Back');
  await app.pressButton('Save');

  await expect(secondApp.getText('Your firm requires it')).toBeVisible();
  await setUpTwoStep(secondApp, preparer.password);
  await expect(secondApp.getText('No jobs yet')).toBeVisible();
});

test('disabling a member signs them out and hands over their jobs', async ({
  app,
  secondApp,
  firm,
}) => {
  const preparer = await firm.addMember('Sam Patel');
  await firm.createJob({ assigneeUid: preparer.uid });
  await Promise.all([app.signIn(firm.admin), secondApp.signIn(preparer)]);
  await app.openTab('More');
  await app.pressButton(/^Team/);
  await app.pressButton(/^Sam Patel/);
  await app.pressButton(/^Disable,/);
  await app.pressButton('Disable');
  await expect(secondApp.getText(/You’ve been signed out/)).toBeVisible();

  await app.pressButton(/^1 open job/);
  await app.pressButton('Dan Okafor');
  await app.pressButton(/^Reassign/);
  await app.pressButton('Done');
  await expect(app.getText('No open jobs')).toBeVisible();
});

test('a staff member deletes their account', async ({ app, firm }) => {
  const preparer = await firm.addMember('Sam Patel');
  await app.signIn(preparer);
  await openSettings(app);
  await app.pressButton('Delete my account');
  await app.getField('Password').fill(preparer.password);
  await app.pressButton('Delete my account');

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(signInToApi(preparer)).rejects.toThrow(/401/);
});

test('the last admin deletes the firm', async ({ app, firm }) => {
  await firm.createJob();
  await app.signIn(firm.admin);
  await openSettings(app);
  await app.pressButton('Delete my account');
  await app.getField('Firm name').fill('Okafor & Chen CPAs');
  await app.getField('Password').fill(firm.admin.password);
  await app.pressButton('Delete the firm');

  await expect(app.getText('The firm is deleted')).toBeVisible();
  await expect(app.getText(/You’ve been signed out/)).toBeHidden();
  await expect(signInToApi(firm.admin)).rejects.toThrow(/401/);
});
