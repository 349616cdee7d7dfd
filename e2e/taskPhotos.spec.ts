import path from 'node:path';

import type { Page } from '@playwright/test';

import { getChecklistRing, getTaskCheckbox, openTask } from './support/checklist';
import { expect, test } from './support/test';

/** 2400 × 1800 with EXIF orientation 6. Upright, it is a portrait with a white top right quarter. */
const rotatedPhotoPath = path.join(__dirname, 'fixtures/rotated.jpg');
const taskTitle = 'Clean basins and mirrors';

function describeImage(page: Page, source: string) {
  return page.evaluate(async (url) => {
    const bitmap = await createImageBitmap(await (await fetch(url)).blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const isWhite = (x: number) => context.getImageData(x, 10, 1, 1).data[0] > 200;
    return { width, height, isTopRightWhite: isWhite(width - 10) && !isWhite(10) };
  }, source);
}

const toDataUrl = (jpeg: Buffer) => `data:image/jpeg;base64,${jpeg.toString('base64')}`;

test('acceptance check 3: Photo required', async ({ team, openPhone }) => {
  await team.assignChecklist();
  const phone = await openPhone(team.staff);

  await phone.choosePhoto(() => getTaskCheckbox(phone, taskTitle).click(), null);

  // A later tick reaching the server shows that nothing was queued before it.
  await getTaskCheckbox(phone, 'Refill soap').click();
  await expect.poll(async () => (await team.staff.listTodayTasks())[1].status).toBe('done');
  expect((await team.staff.listTodayTasks())[0].status).toBe('pending');
  await expect(getTaskCheckbox(phone, taskTitle)).not.toBeChecked();
});

test('an offline photo survives a reload and is stored upright at 1600 px', async ({
  team,
  openPhone,
}) => {
  await team.assignChecklist();
  const phone = await openPhone(team.staff);
  const { page } = phone;
  await phone.waitUntilStored(taskTitle);
  phone.goOffline();
  await phone.choosePhoto(() => getTaskCheckbox(phone, taskTitle).click(), rotatedPhotoPath);
  await expect(phone.getText('Pending sync')).toBeVisible();
  await phone.waitUntilStored('task_completion');

  await page.reload();
  const rowImage = phone.getButton(`View photo: ${taskTitle}`).locator('img');
  const uprightPhoto = { width: 1200, height: 1600, isTopRightWhite: true };
  expect(await describeImage(page, await rowImage.getAttribute('src'))).toEqual(uprightPhoto);
  await phone.goOnline();

  await expect.poll(async () => (await team.staff.listTodayTasks())[0].status).toBe('done');
  const [{ photoKey }] = await team.staff.listTodayTasks();
  const photo = await team.manager.get(`/media/${photoKey}`);
  const thumbnail = await team.manager.get(`/media/${photoKey}?size=thumbnail`);
  expect(photo.includes('Exif')).toBe(false);
  expect(await describeImage(page, toDataUrl(photo))).toEqual(uprightPhoto);
  expect(await describeImage(page, toDataUrl(thumbnail))).toEqual({
    ...uprightPhoto,
    width: 240,
    height: 320,
  });
});

test('an unreadable image leaves the task pending', async ({ team, openPhone }) => {
  await team.assignChecklist();
  const phone = await openPhone(team.staff);

  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    getTaskCheckbox(phone, taskTitle).click(),
  ]);
  await fileChooser.setFiles({
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(phone.getText("That photo can't be read. Try another one.")).toBeVisible();
  await expect(getChecklistRing(phone)).toHaveText('0%');
});

test('the list loads only a thumbnail, and the detail the photo', async ({ team, openPhone }) => {
  await team.assignChecklist();
  await team.staff.completeTasks(1);
  const phone = await openPhone();
  const requestedSizes = new Set<string>();
  phone.page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname.startsWith('/media/')) requestedSizes.add(url.searchParams.get('size'));
  });

  await phone.signIn(team.staff.credentials);
  await expect(phone.getButton(`View photo: ${taskTitle}`).locator('img')).toBeVisible();
  expect([...requestedSizes]).toEqual(['thumbnail']);

  await openTask(phone, taskTitle);
  await expect.poll(() => [...requestedSizes]).toEqual(['thumbnail', 'full']);
});
