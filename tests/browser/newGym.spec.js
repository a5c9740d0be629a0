import {mkdirSync} from 'node:fs';
import {runCommand, startProcess} from '../../backend/test/support/cli.js';
import {clientAt} from '../support/backend.js';
import {expect, openSignInPage, tap, test, text} from './support.js';

test("the README's way from a new gym to a member's first workout", async ({
  newPhone,
}, testInfo) => {
  const config = {dataDir: testInfo.outputPath('data')};
  mkdirSync(config.dataDir, {recursive: true});
  const run = async (...words) => (await runCommand(config, ...words)).stdout.trim();
  const gym = JSON.parse(
    await run('create-gym', '--name', 'North Gym', '--time-zone', 'Europe/Oslo'),
  );
  const issued = JSON.parse(
    await run(
      'create-user',
      '--gym',
      gym.id,
      '--email',
      'admin@north.example',
      '--name',
      'Gym admin',
      '--role',
      'admin',
    ),
  );
  const server = await startProcess(config, 'serve');

  async function activate(page, email, code) {
    const form = await openSignInPage(page, server.address, 'North Gym');
    await form.getByRole('link', {name: 'I have an activation code'}).click();
    await form.getByLabel('Activation code').fill(code);
    await form.getByLabel('Email').fill(email);
    await form.getByLabel(/password/i).fill('a long enough password');
    await form.getByRole('button', {name: 'Set password and sign in'}).click();
  }

  try {
    const admin = await newPhone();
    await activate(admin, 'admin@north.example', issued.activationCode);
    await tap(admin, 'Staff', 'Members', 'New account');
    await admin.getByRole('textbox', {name: 'Name', exact: true}).fill('Nia Test');
    await admin.getByRole('textbox', {name: 'Email', exact: true}).fill(' Nia@Example.com ');
    await tap(admin, 'Issue account');
    const code = await text(admin, /^\w{4}-\w{4}-\w{4}$/).textContent();

    await admin.reload();
    await tap(admin, 'Staff', 'Members', 'Nia Test', 'Assign a plan', 'Start from an empty plan');
    await tap(admin, 'Add exercises', 'Back squat', 'Add 1 exercise', 'Activate');
    await expect(text(admin, /is now active$/)).toBeVisible();

    // A second tab of the same browser has a sign-in of its own.
    const member = await admin.context().newPage();
    await activate(member, 'nia@example.com', code);
    await expect(text(member, 'Hi, Nia')).toBeVisible();
    await member.context().setOffline(true);
    await tap(member, 'Start workout');
    await member.getByRole('textbox', {name: 'Weight of set 1'}).fill('42,5');
    await tap(member, 'Log set 1', 'Log set 2', 'Log set 3', 'Finish workout');
    await expect(text(member, 'Waiting to send')).toBeVisible();
    await member.context().setOffline(false);
    await expect(text(member, 'Saved at your gym')).toBeVisible();

    const token = await run('token', '--gym', gym.id, '--email', 'nia@example.com');
    const {sessions} = await clientAt(server.address, token).sync();
    expect(sessions.map(({sets}) => sets.map(set => set.weightKg))).toEqual([[42.5, 42.5, 42.5]]);
    await tap(admin, 'Today');
    await expect(text(admin, 'Hi, Gym')).toBeVisible();
  } finally {
    await server.stop();
  }
});
