import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';
import { describe, expect, inject, it } from 'vitest';

import { createDeployment } from './test/createDeployment';
import { spawnServer } from './test/spawnServer';
import { startTcpServer } from './test/startTcpServer';

const NPM_START = ['npm', 'start', '--no-update-notifier'];

describe('npm start', () => {
  it('signs a user in on an empty database with only the documented variables', async () => {
    const deployment = await createDeployment({ isMigrated: false });
    const client = (await deployment.startProcess({}, NPM_START)).anonymousClient;
    const email = 'anil@example.com';

    await client.post('/auth/request', { email }).expect(200);
    const code = findSignInCode(deployment.mailSink.emails, email);

    expect((await client.post('/auth/verify', { email, code })).status).toBe(200);
  });

  it.each(['/privacy', '/public/deleteAccountForm.js'])('serves %s', async (path) => {
    const deployment = await createDeployment();
    const { anonymousClient } = await deployment.startProcess({}, NPM_START);

    expect((await anonymousClient.get(path)).status).toBe(200);
  });

  it('passes SIGTERM to the server', async () => {
    const deployment = await createDeployment();
    const server = await deployment.startProcess({}, NPM_START);

    expect(await server.killProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
  });
});

describe('a missing or wrong variable', () => {
  /** Starts the server with one variable replaced, and expects one line that names it. */
  async function expectStartupError(name: string, getValue: (validValue: string) => unknown) {
    const { env } = await createDeployment();

    const { exitCode, stderr } = await spawnServer({ ...env, [name]: getValue(env[name]) }).exited;

    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(name)]);
    expect(stderr).not.toContain('secret');
    expect(exitCode).toBe(1);
  }

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'postgres://user:secret@127.0.0.1:port/dinbahi'],
    ['SMTP_URL', undefined],
    ['SMTP_URL', 'user:secret@127.0.0.1'],
    ['MAIL_FROM', undefined],
    ['MAIL_FROM', 'Dinbahi <no-reply@>'],
    ['PORT', 'http'],
  ])('names %s when it is %j', async (name, value) => {
    await expectStartupError(name, () => value);
  });

  it('names DATABASE_URL when nothing listens on its socket', async () => {
    await expectStartupError(
      'DATABASE_URL',
      () => `postgres:///dinbahi?host=${inject('releaseDirectory')}`,
    );
  });

  it('names DATABASE_URL when its server closes the connection', async () => {
    const { port } = await startTcpServer((socket) => socket.destroy());

    await expectStartupError('DATABASE_URL', () => `postgres://user:secret@127.0.0.1:${port}/db`);
  });

  it('names DATABASE_URL when its database does not exist', async () => {
    await expectStartupError('DATABASE_URL', (url) => url.replace('?', '_missing?'));
  });

  it('names SMTP_URL when its server refuses the credentials', async () => {
    const { port } = await startTcpServer((socket) => {
      const replies = [
        '250-mail\r\n250 AUTH PLAIN\r\n',
        '535-Not accepted\r\n535 See the help\r\n',
      ];
      socket.write('220 mail ESMTP\r\n');
      socket.on('data', () => socket.write(replies.shift() ?? ''));
    });

    await expectStartupError('SMTP_URL', () => `smtp://user:secret@127.0.0.1:${port}`);
  });

  it('names PORT when it is in use', async () => {
    const otherDeployment = await createDeployment();
    const { port } = new URL((await otherDeployment.startProcess()).url);

    await expectStartupError('PORT', () => port);
  });
});
