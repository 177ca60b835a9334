import { createEmailAddress, waitForCode } from '../support/test';
import { generateTotpCode, setUpTwoStep } from '../support/twoStep';
import { DEMO_LOGINS, expect, scenario } from './scenario';

scenario('signed out', async ({ app, capture }) => {
  await app.open();
  await app.getField('Email').fill(DEMO_LOGINS.manager.email);
  await app.getField('Password').fill('not the password');
  await capture('auth-sign-in');
  await app.pressButton('Sign in');
  await expect(app.getText('Email or password is incorrect.')).toBeVisible();
  await capture('auth-sign-in-error');

  await app.pressButton('Forgot password');
  await capture('auth-forgot-password');
  await app.getField('Email').fill('someone@example.com');
  await app.pressButton('Send code');
  await expect(app.getText('Check your email')).toBeVisible();
  await capture('auth-reset-password');
  await app.pressButton('Back');

  await app.pressButton('Create firm');
  await capture('auth-create-firm');
  await app.pressButton('Time zone');
  await expect(app.getText('New York')).toBeVisible();
  await capture('auth-time-zone');
});

scenario('invite', async ({ app, firm, capture }) => {
  const email = createEmailAddress();
  await firm.admin.api.post('/invites', { email, role: 'staff' });
  await app.open('/invite/AAAAAAAA');
  await expect(app.getText('This invite is no longer valid.')).toBeVisible();
  await capture('auth-invite-invalid');
  await app.getField('Invite code').fill(await waitForCode(email));
  await app.pressButton('Continue');
  await expect(app.getButton('Join')).toBeVisible();
  await capture('auth-invite-join');
});

scenario('two-step sign-in', async ({ app, firm, capture }) => {
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton('Settings');
  await app.pressButton(/^Two-step sign-in/);
  await capture('two-step-off');
  await setUpTwoStep(app, firm.admin.password, (stepName) => capture(`two-step-${stepName}`));
  await capture('two-step-on');
  await app.pressButton('Back');
  await app.pressButton('Sign out');
  await app.getField('Email').fill(firm.admin.email);
  await app.getField('Password').fill(firm.admin.password);
  await app.pressButton('Sign in');
  await expect(app.getButton('Verify')).toBeVisible();
  await capture('two-step-code');
});

scenario('settings', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await app.pressButton('Firm details');
  await capture('settings-firm-details');
  await app.pressButton('Back');
  await app.pressButton('Settings');
  await capture('settings');
  await app.pressButton('Change password');
  await capture('settings-change-password');
  await app.pressButton('Close');
  await app.pressButton('Delete my account');
  await expect(app.getField('Password')).toBeVisible();
  await capture('settings-delete-account');
});

scenario('email change', async ({ app, firm, capture }) => {
  await app.signIn(firm.admin);
  await app.openTab('More');
  await app.pressButton('Settings');
  await app.pressButton('Change email');
  await app.getField('New email').fill(createEmailAddress());
  await app.getField('Current password').fill(firm.admin.password);
  await capture('settings-change-email');
  await app.pressButton('Send code');
  await expect(app.getText('Check your email')).toBeVisible();
  await capture('settings-email-code');
});

scenario('team', async ({ app, capture }) => {
  await app.signIn(DEMO_LOGINS.admin);
  await app.openTab('More');
  await app.pressButton(/^Team/);
  await expect(app.getButton(/^Sam Patel/)).toBeVisible();
  await capture('team');
  await app.pressButton('Invite');
  await capture('team-invite');
  await app.pressButton('Close');
  await app.pressButton(/^Sam Patel/);
  await capture('team-member');
  await app.pressButton(/^Reassign open work/);
  await expect(app.getButton(/open jobs/)).toBeVisible();
  await capture('team-handover');
  await app.pressButton(/open jobs/);
  await app.pressButton('Priya Raman');
  await expect(app.getText(/recurring jobs too/)).toBeVisible();
  await capture('team-handover-summary');
});

scenario('required two-step sign-in', async ({ app, firm, capture }) => {
  const preparer = await firm.addMember('Sam Patel');
  const { api, password } = firm.admin;
  const { secret } = await api.post<{ secret: string }>('/two-step/setup', { password });
  await api.post('/two-step/enable', { code: generateTotpCode(secret) });
  await api.patch('/firm', { requireTwoStep: true });
  await app.signIn(preparer);
  await expect(app.getText('Your firm requires it')).toBeVisible();
  await capture('two-step-required');
});

scenario('portal access', async ({ app, firm, capture }) => {
  const client = await firm.createClient();
  await firm.addMember('Elena Vasquez', client.id);
  await firm.admin.api.post('/invites', {
    email: createEmailAddress(),
    role: 'client',
    clientId: client.id,
  });
  await app.signIn(firm.admin);
  await app.openTab('Clients');
  await app.pressButton(/^Elena Vasquez/);
  await app.pressButton(/^Portal/);
  await expect(app.getText('Invited')).toBeVisible();
  await capture('team-portal-access');
});
