import { findSignInCode } from '@dinbahi/dev-server/findSignInCode';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createOwner, createStaff, startTestServer } from '../../server/test';
import { launchChromium } from '../launchChromium';

const server = await startTestServer({ privacyContactEmail: 'help@example.com' });
const browser = await launchChromium();

afterAll(() => browser.close());

async function openPrivacyPage() {
  const page = await browser.newPage();
  onTestFinished(() => page.close());

  await page.goto(`${server.url}/privacy`);
  return page;
}

async function requestDeletion({ email }, code?: string) {
  const page = await openPrivacyPage();
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Get code' }).click();
  await expect.poll(() => server.emails).toHaveLength(1);
  await page.getByLabel('6-digit code').fill(code ?? findSignInCode(server.emails, email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  return page;
}

function pollAlertText(page) {
  return expect.poll(() => page.getByRole('alert').innerText());
}

it("links to the operator's contact address", async () => {
  const page = await openPrivacyPage();

  const link = page.getByRole('link', { name: 'help@example.com' });
  expect(await link.getAttribute('href')).toBe('mailto:help@example.com');
});

it('switches to Hindi', async () => {
  const page = await openPrivacyPage();

  await page.getByRole('link', { name: 'हिन्दी' }).click();

  await expect.poll(() => page.title()).toBe('प्राइवेसी पॉलिसी · दिनबही');
});

it("deletes a staff member's account", async () => {
  const staff = await createStaff(server, await createOwner(server));

  const page = await requestDeletion(staff);

  await pollAlertText(page).toBe('Done. Dinbahi has no account for this e-mail now.');
  await staff.client.get('/me').expect(401);
});

it('keeps the account after a malformed code', async () => {
  const staff = await createStaff(server, await createOwner(server));

  const page = await requestDeletion(staff, '123');

  await pollAlertText(page).toContain('the code has 6 digits');
  await staff.client.get('/me').expect(200);
});

it("keeps an owner's account until they name their business", async () => {
  const owner = await createOwner(server);

  const page = await requestDeletion(owner);

  await pollAlertText(page).toContain('You own a business');
  await owner.client.get('/me').expect(200);
});

it("deletes an owner's account once they name their business", async () => {
  const owner = await createOwner(server, { business: { name: 'Verma Motors' } });
  const page = await requestDeletion(owner);

  await page.getByLabel('Your businesses').fill('verma motors\n');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await pollAlertText(page).toContain('Done.');
  await owner.client.get('/me').expect(401);
});

it('says what to do when the server is unreachable', async () => {
  const page = await openPrivacyPage();
  await page.context().setOffline(true);

  await page.getByLabel('E-mail', { exact: true }).fill('ravi@example.com');
  await page.getByRole('button', { name: 'Get code' }).click();

  await pollAlertText(page).toBe('That did not work. Check your internet and try again.');
});
