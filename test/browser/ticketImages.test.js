import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { pressButton } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';
import { createTicket } from './support/ticketActions.js';

const GREEN = [0, 255, 0, 255];
// Pixels of the ticket image: the centre and the left end of its picture area.
const PICTURE_CENTER = { x: 540, y: 767 };
const PICTURE_LEFT = { x: 150, y: 700 };

const buildGreenPhoto = (width, height) => ({
  name: 'photo.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
      '<rect width="100%" height="100%" fill="#0f0"/></svg>',
  ),
});

const readPngSize = (png) => [png.readUInt32BE(16), png.readUInt32BE(20)];

const readPixel = (page, png, point) =>
  page.evaluate(
    async ({ base64, x, y }) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(image, -x, -y);
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    { base64: png.toString('base64'), ...point },
  );

const readDownload = async (page, control) => {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path());
};

const saveToPhotos = async (page) => {
  await pressButton(page, 'Save to photos');
  return readDownload(page, page.getByRole('button', { name: 'Allow', exact: true }));
};

describe('saved and shared images', async () => {
  const harness = await registerHarness({ fixtures: [buildFixture()] });

  const openTicket = async ({ photo, ...pageOptions } = {}) => {
    const page = await harness.openPage({ reducedMotion: 'reduce', ...pageOptions });
    await createTicket(page, photo);
    return page;
  };

  for (const deviceScaleFactor of [1, 2.625, 3]) {
    test(`the ticket is 1080 by 1620 at pixel ratio ${deviceScaleFactor}`, async () => {
      const png = await saveToPhotos(await openTicket({ deviceScaleFactor }));

      assert.deepEqual(readPngSize(png), [1080, 1620]);
    });
  }

  test('the ticket is the same file in both themes', async () => {
    const lightPng = await saveToPhotos(await openTicket({ colorScheme: 'light' }));
    const darkPng = await saveToPhotos(await openTicket({ colorScheme: 'dark' }));

    assert.equal(lightPng.equals(darkPng), true);
  });

  test('a landscape photo fills the picture area', async () => {
    const page = await openTicket({ photo: buildGreenPhoto(400, 300) });

    assert.deepEqual(await readPixel(page, await saveToPhotos(page), PICTURE_LEFT), GREEN);
  });

  test('a portrait photo is centred instead of cropped', async () => {
    const page = await openTicket({ photo: buildGreenPhoto(300, 400) });

    const png = await saveToPhotos(page);

    assert.deepEqual(await readPixel(page, png, PICTURE_CENTER), GREEN);
    assert.notDeepEqual(await readPixel(page, png, PICTURE_LEFT), GREEN);
  });

  test('a ticket with an unreadable photo is still saved', async () => {
    const photo = { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('not a PNG') };

    assert.deepEqual(readPngSize(await saveToPhotos(await openTicket({ photo }))), [1080, 1620]);
  });

  test('the shared story is 1080 by 1920', async () => {
    const page = await openTicket();
    await pressButton(page, 'Share');
    await page.getByRole('radio', { name: 'Story' }).click();
    await pressButton(page, 'Share image');

    const png = await readDownload(page, page.getByRole('link', { name: 'Download' }));

    assert.deepEqual(readPngSize(png), [1080, 1920]);
  });
});
