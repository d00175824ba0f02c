import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';
import { afterAll, expect, inject, it, onTestFinished } from 'vitest';

import {
  createCheckpoint,
  createOutlet,
  createOwner,
  createStaff,
  startTestServer,
} from '../../server/test';
import { launchChromium } from '../launchChromium';
import { inspectPrintout } from './test/inspectPrintout';

const server = await startTestServer({ webDirectory: inject('webDirectory') });
const browser = await launchChromium();

afterAll(() => browser.close());

async function signInUser({ email }) {
  const page = await browser.newPage({ locale: 'en-IN' });
  onTestFinished(() => page.close());

  // Headless Chromium has no print dialog, so this records the document that print() is called on.
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printedHtml = `<!doctype html>${document.documentElement.outerHTML}`;
    };
  });
  await page.goto(server.url);
  await page.getByLabel('Phone number or e-mail').fill(email);
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect.poll(() => server.emails).toHaveLength(1);
  await page.getByLabel('6-digit code').fill(findSignInCode(server.emails, email));
  await page.getByRole('button', { name: 'Sign in' }).click();

  return page;
}

async function printPosters(page) {
  await page.getByRole('button', { name: /^Print \d+ poster/ }).click();
  const printedHtml = await page.waitForFunction(() => window.printedHtml);

  return inspectPrintout(browser, await printedHtml.jsonValue());
}

it("prints a poster whose QR code decodes to the checkpoint's payload", async () => {
  const owner = await createOwner(server);
  const { checkpointId, secret } = await createCheckpoint(server, owner);

  const { payloads } = await printPosters(await signInUser(owner));

  expect(payloads).toEqual([`{"v":1,"cp":"${checkpointId}","s":"${secret}"}`]);
});

it('prints one page for each checkpoint, also with the longest names', async () => {
  const name = 'मुख्य द्वार '.repeat(9).slice(0, 100);
  const owner = await createOwner(server, { business: { name }, outlet: { name } });
  await createCheckpoint(server, owner, { name });
  await createCheckpoint(server, owner, { name });

  const { pageCount } = await printPosters(await signInUser(owner));

  expect(pageCount).toBe(2);
});

it('prints markup in names as text', async () => {
  const owner = await createOwner(server, {
    business: { name: '<b>Ram</b> & Sons' },
    outlet: { name: '<!-- Shop' },
  });
  await createCheckpoint(server, owner, { name: 'Gate &lt; <i>' });

  const { text } = await printPosters(await signInUser(owner));

  expect(text.split('\n')).toEqual(
    expect.arrayContaining(['<b>Ram</b> & Sons', '<!-- Shop', 'Gate &lt; <i>']),
  );
});

it('prints only the selected checkpoints of the selected outlet', async () => {
  const owner = await createOwner(server);
  await createCheckpoint(server, owner);
  const warehouse = await createOutlet(server, owner, { name: 'Warehouse' });
  await createCheckpoint(server, warehouse, { name: 'Gate' });
  const dock = await createCheckpoint(server, warehouse, { name: 'Dock' });
  const page = await signInUser(owner);

  await page.getByRole('button', { name: 'Outlet' }).click();
  await page.getByRole('radio', { name: 'Warehouse' }).click();
  await page.getByRole('switch', { name: 'Gate' }).click();

  const { payloads } = await printPosters(page);
  expect(payloads).toEqual([expect.stringContaining(dock.checkpointId)]);
});

it('tells a manager that the page is for owners', async () => {
  const manager = await createStaff(server, await createOwner(server), { role: 'manager' });

  const page = await signInUser(manager);

  await expect.poll(() => page.innerText('body')).toContain('This page is for business owners');
});

it('stays signed in after a reload', async () => {
  const page = await signInUser(await createOwner(server));
  await page.getByText('No checkpoints yet').waitFor();

  await page.reload();

  await expect.poll(() => page.innerText('body')).toContain('No checkpoints yet');
});

it('removes checkpoint secrets from browser storage at sign-out', async () => {
  const owner = await createOwner(server);
  const { secret } = await createCheckpoint(server, owner);
  const page = await signInUser(owner);
  const readStorage = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(readStorage).toContain(secret);

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(readStorage).not.toContain(secret);
});
