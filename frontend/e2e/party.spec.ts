import { expect, test as base, type Page } from '@playwright/test';

import { createAccount, openApp, type Account } from './support/accounts';

const LONG_PRESS_DURATION_MS = 1000;

const test = base.extend<{ guestPage: Page }>({
  /** A page in a second browser context, with its own storage and socket. */
  guestPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

async function createRoom(host: Account, overrides = {}) {
  const data = { name: `Room of ${host.handle}`, isPublic: true, ...overrides };
  return (await host.api.post('/rooms', { data })).json();
}

async function createSharedRoom(overrides = {}) {
  const [host, guest] = await Promise.all([createAccount('Hana'), createAccount('Gabe')]);
  const room = await createRoom(host, overrides);
  await guest.api.post(`/rooms/${room.id}/join`);
  return { host, guest, room };
}

async function openRoom(page: Page, account: Account, room: { id: string }) {
  await openApp(page, account, `/rooms/${room.id}`);
  await expect(page.getByText('The stage is yours')).toBeVisible();
}

async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox').fill(body);
  await pressButtons(page, 'Send');
}

async function selectPersona(page: Page, name: string) {
  await page.getByRole('button', { name: 'Speaking as' }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeHidden();
}

test('acceptance check 9: two missed messages show a badge that opening the room clears', async ({
  page,
  guestPage,
}) => {
  const { host, guest, room } = await createSharedRoom();
  await Promise.all([openRoom(page, host, room), openApp(guestPage, guest, '/party')]);
  const roomRow = guestPage.getByRole('button', { name: room.name });
  await expect(roomRow).toContainText('No messages yet');

  await sendMessage(page, 'First call');
  await sendMessage(page, 'Second call');

  await expect(roomRow.getByLabel('2 unread')).toBeVisible();
  await expect(guestPage.getByRole('tab', { name: 'Party' }).getByLabel('2 unread')).toBeVisible();

  await roomRow.click();
  await expect(guestPage.getByText('New messages')).toBeVisible();
  await pressButtons(guestPage, 'Back');

  await expect(roomRow).toContainText('Hana: Second call');
  await expect(guestPage.getByLabel('unread')).toHaveCount(0);
});

test('acceptance check 10: a room at its cap refuses a third user', async ({ page }) => {
  const { room } = await createSharedRoom({ memberCap: 2 });
  await openApp(page, await createAccount(), '/party');

  await pressButtons(page, `Join ${room.name}`);

  await expect(page.getByText('Room is full')).toBeVisible();
});

test('a private room is created and then joined with its invite code', async ({ page, guestPage }) => {
  await openApp(page, await createAccount(), '/rooms/new');
  await openApp(guestPage, await createAccount(), '/party');

  await page.getByLabel('Room name').fill('Secret rehearsal');
  await pressButtons(page, 'Create Room', 'Invite friends');
  const code = await page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await pressButtons(guestPage, 'Join with code');
  await guestPage.getByLabel('Invite code').fill(code.toLowerCase());
  await pressButtons(guestPage, 'Find room', 'Join room');

  await expect(guestPage.getByRole('heading', { name: 'Secret rehearsal' })).toBeVisible();
  await expect(guestPage.getByText('2 members')).toBeVisible();
});

test('a member sees who is typing', async ({ page, guestPage }) => {
  const { host, guest, room } = await createSharedRoom();
  await Promise.all([openRoom(page, host, room), openRoom(guestPage, guest, room)]);

  await page.getByRole('textbox').pressSequentially('Hello');

  await expect(guestPage.getByText('Hana is typing')).toBeVisible();
});

test("a persona's message shows its owner's handle", async ({ page, guestPage }) => {
  const { host, guest, room } = await createSharedRoom();
  await host.api.post('/oc', { data: { name: 'Vesper' } });
  await Promise.all([openRoom(page, host, room), openRoom(guestPage, guest, room)]);

  await selectPersona(page, 'Vesper');
  await sendMessage(page, 'The ship is singing');

  await expect(page.getByText('You as Vesper')).toBeVisible();
  await expect(guestPage.getByText(`Vesper · played by @${host.handle}`)).toBeVisible();
});

test('the chosen persona survives a restart', async ({ page }) => {
  const host = await createAccount('Hana');
  await host.api.post('/oc', { data: { name: 'Vesper' } });
  await openRoom(page, host, await createRoom(host, { isPublic: false }));
  await selectPersona(page, 'Vesper');

  await page.reload();

  await expect(page.getByPlaceholder('Speak as Vesper')).toBeVisible();
});

test('a message is not sent under the own name after its persona was deleted', async ({ page }) => {
  const host = await createAccount('Hana');
  const oc = await (await host.api.post('/oc', { data: { name: 'Vesper' } })).json();
  const room = await createRoom(host, { isPublic: false });
  await openRoom(page, host, room);
  await selectPersona(page, 'Vesper');
  await host.api.delete(`/oc/${oc.id}`);

  await sendMessage(page, 'The ship is singing');

  await expect(page.getByText("You can't speak as Vesper")).toBeVisible();
  expect(await (await host.api.get(`/rooms/${room.id}/messages`)).json()).toMatchObject({ items: [] });
});

test('blocking from a message hides it and removes its author from the hosted room', async ({ page, guestPage }) => {
  const { host, guest, room } = await createSharedRoom();
  await Promise.all([openRoom(page, host, room), openRoom(guestPage, guest, room)]);
  await sendMessage(guestPage, 'Unwelcome remark');

  await page.getByText('Unwelcome remark').click({ delay: LONG_PRESS_DURATION_MS });
  await pressButtons(page, `Block @${guest.handle}`, 'Block');

  await expect(page.getByText('Unwelcome remark')).toHaveCount(0);
  await expect(guestPage.getByText('The host removed you')).toBeVisible();
});

test('after a disconnection, queued and missed messages are both delivered', async ({ page, guestPage }) => {
  const { host, guest, room } = await createSharedRoom();
  await Promise.all([openRoom(page, host, room), openRoom(guestPage, guest, room)]);
  await sendMessage(page, 'Before the tunnel');
  await expect(guestPage.getByText('Before the tunnel')).toBeVisible();
  await guestPage.context().setOffline(true);
  await sendMessage(guestPage, 'Queued offline');
  await sendMessage(page, 'Missed offline');

  await guestPage.context().setOffline(false);

  await expect(page.getByText('Queued offline')).toHaveCount(1);
  await expect(guestPage.getByText('Missed offline')).toHaveCount(1);
});

test('a removed member is told', async ({ page, guestPage }) => {
  const { host, guest, room } = await createSharedRoom();
  await Promise.all([openRoom(page, host, room), openRoom(guestPage, guest, room)]);

  await pressButtons(page, 'Members', 'Options for Gabe', 'Remove from room', 'Remove');

  await expect(guestPage.getByText('The host removed you')).toBeVisible();
});

test('the invite link refuses a removed member', async ({ page }) => {
  const { host, guest, room } = await createSharedRoom();
  const { code } = await (await host.api.get(`/rooms/${room.id}/invite`)).json();
  await host.api.delete(`/rooms/${room.id}/members/${guest.id}`);

  await openApp(page, guest, `/invite/${code}`);

  await expect(page.getByText("You can't join this room")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join room' })).toBeHidden();
});
