import { createSamplePhoto } from '../../dev/preview/driver/createSamplePhoto';
import { createMenuDraft } from '../factories/menus';
import { expect, test } from './support/fixtures';

const PAGES = [
  { title: 'Mains', dwellSeconds: 60, items: [{ name: 'Steak', priceCents: 2450 }] },
  { title: 'Puddings', dwellSeconds: 90, items: [{ name: 'Trifle', priceCents: 650 }] },
];

/** Launches the app with "Dinner" assigned to "Front Bar", and not yet published. */
async function launchWithAssignedMenu(phone, venue) {
  const tv = await venue.startTv({ name: 'Front Bar' });
  await phone.launchApp({
    seed({ library, addScreen }) {
      const assignedMenuId = library.createMenu(createMenuDraft({ pages: PAGES }));
      library.updateScreen(addScreen(tv), { assignedMenuId });
    },
  });
  return tv;
}

async function sendDinner(page) {
  await page.getByRole('button', { name: 'Publish Dinner' }).click();
  await page.getByRole('button', { name: 'Publish to 1 screen' }).click();
}

async function publishDinner(page) {
  await sendDinner(page);
  await expect(page.getByRole('heading', { name: 'Dinner is live' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Moves the TV's clock to just before the end of each page, and expects the TV to turn the page by itself. */
async function expectRotation({ player: { device } }, tvPage) {
  const title = tvPage.getByRole('heading');
  let pageEndTime = device.getAppliedMenu().appliedAtMs;
  await expect(title).toHaveText(PAGES[0].title);
  for (const [index, { dwellSeconds }] of PAGES.entries()) {
    pageEndTime += dwellSeconds * 1000;
    device.setTime(pageEndTime - 1500);
    await expect(title).toHaveText(PAGES[(index + 1) % PAGES.length].title);
    expect(device.getTime()).toBeGreaterThanOrEqual(pageEndTime);
  }
}

test('acceptance 7: a published menu rotates on the TV at its dwell times', async ({
  page,
  phone,
  venue,
  openTvPicture,
}) => {
  const tv = await launchWithAssignedMenu(phone, venue);
  const tvPage = await openTvPicture(tv);

  await publishDinner(page);

  await expect.poll(async () => (await phone.readSavedData()).publishJobs).toMatchObject([{ state: 'done' }]);
  await expectRotation(tv, tvPage);
});

test('acceptance 8: the TV keeps rotating after the phone leaves Wi-Fi', async ({
  page,
  phone,
  venue,
  openTvPicture,
}) => {
  const tv = await launchWithAssignedMenu(phone, venue);
  const tvPage = await openTvPicture(tv);
  await publishDinner(page);

  await phone.updateDevice({ connectionType: 'none' });

  await expectRotation(tv, tvPage);
});

test('acceptance 9: a TV that is off is unreachable with a retry, and the menu is unchanged', async ({
  page,
  phone,
  venue,
}) => {
  const tv = await launchWithAssignedMenu(phone, venue);
  const { menus: expectedMenus } = await phone.readSavedData();
  await tv.powerOff();

  await sendDinner(page);

  await expect(page.getByText('Unreachable. Is it on?')).toBeVisible();
  expect((await phone.readSavedData()).menus).toEqual(expectedMenus);
  await tv.powerOn();
  await page.getByRole('button', { name: 'Retry Front Bar' }).click();
  await expect(page.getByRole('heading', { name: 'Dinner is live' })).toBeVisible();
});

test('acceptance 12: an edit marks the screen out of date until it is republished', async ({
  page,
  phone,
  venue,
}) => {
  await launchWithAssignedMenu(phone, venue);
  await publishDinner(page);
  const screenRow = page.getByRole('button', { name: /^Front Bar/ });
  const openTab = name => page.getByRole('tab', { name }).click();

  await page.getByRole('button', { name: 'Edit Dinner' }).click();
  await page.getByRole('switch', { name: 'Sold out: Steak' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab('Screens');
  await expect(screenRow).toContainText('Out of date');

  await openTab('Menus');
  await publishDinner(page);
  await openTab('Screens');
  await expect(screenRow).not.toContainText('Out of date');
});

test('a double tap on Publish sends the menu once', async ({ page, phone, venue }) => {
  await launchWithAssignedMenu(phone, venue);
  const menuRequests = [];
  page.on('request', request => request.url().includes('%2Fmenu') && menuRequests.push(request));
  await page.getByRole('button', { name: 'Publish Dinner' }).click();

  await page.getByRole('button', { name: 'Publish to 1 screen' }).dblclick();

  await expect.poll(async () => (await phone.readSavedData()).publishJobs).toMatchObject([{ state: 'done' }]);
  expect(menuRequests).toHaveLength(1);
});

test('a publish that a kill interrupted is reported and can be retried', async ({ page, phone, venue }) => {
  const tv = await launchWithAssignedMenu(phone, venue);
  await page.route(/%2Fmenu/, () => {}, { times: 1 });
  await sendDinner(page);
  await expect(page.getByText('Sending the menu')).toBeVisible();

  await phone.restartApp();

  await page.getByRole('button', { name: 'Publish Dinner' }).click();
  await expect(page.getByRole('checkbox', { name: 'Last publish didn’t finish' })).toBeChecked();
  await page.getByRole('button', { name: 'Publish to 1 screen' }).click();
  await expect.poll(() => tv.player.device.getAppliedMenu()?.payload.menu.name).toBe('Dinner');
});

test('the app requests nothing but its TVs', async ({ page, phone, venue }) => {
  const tv = await venue.startTv({ name: 'Front Bar' });
  const requestedUrls = [];
  page.context().on('request', request => requestedUrls.push(new URL(request.url())));
  page.on('websocket', socket => requestedUrls.push(new URL(socket.url())));
  await phone.launchApp({
    async seed({ library, addPhoto }) {
      const backgroundImageId = await addPhoto(await createSamplePhoto());
      library.createMenu(createMenuDraft({ pages: [{ ...PAGES[0], backgroundImageId }] }));
    },
  });

  await publishDinner(page);
  for (const name of ['Screens', 'Settings', 'Menus']) await page.getByRole('tab', { name }).click();
  await page.getByRole('button', { name: 'Edit Dinner' }).click();
  await expect(page.getByRole('switch', { name: 'Sold out: Steak' })).toBeVisible();

  // The preview's own server stands in for the app bundle, and relays the requests that a phone sends directly.
  const networkUrls = requestedUrls.filter(url => !['blob:', 'data:'].includes(url.protocol));
  const relayedUrls = networkUrls.flatMap(url => url.searchParams.getAll('url')).map(url => new URL(url));
  expect(new Set(networkUrls.map(url => url.host))).toEqual(new Set([new URL(venue.url).host]));
  expect(new Set(relayedUrls.map(url => url.origin))).toEqual(new Set([tv.player.url]));
});
