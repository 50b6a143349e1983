import sharp from 'sharp';
import {startDevServer} from '../../dev/gallery/startDevServer';
import {launchBrowser} from '../../tools/browser/launchBrowser';
import {openApp} from '../../tools/browser/openApp';
import {startHttpProxy} from '../server/support/httpProxy';
import {createTestStorage} from '../server/support/testStorage';

let browser, storage, server, proxy, author, reader;

beforeAll(async () => {
  storage = await createTestStorage();
  server = await startDevServer({...storage.environment, LOG_LEVEL: 'error'});
  proxy = await startHttpProxy(server.port);
  browser = await launchBrowser();
});

afterAll(async () => {
  await browser?.close();
  proxy?.close();
  await server?.close();
  await storage?.destroy();
});

beforeEach(async () => {
  await storage.runQuery('delete from posts');
  proxy.setFaults({});
  const openAppAt = port =>
    openApp(browser, {preparePage: page => page.addInitScript(`globalThis.galleryServerPort = ${port}`)});
  author = await openAppAt(proxy.port);
  reader = await openAppAt(server.port);
});

afterEach(async () => {
  await Promise.all([author.page.close(), reader.page.close()]);
  // Chromium logs each connection that the proxy resets.
  const authorErrors = author.errors.filter(error => !error.includes('net::ERR_'));
  expect([...authorErrors, ...reader.errors]).toEqual([]);
});

/** Opens the gallery anew and returns the text of its cards. */
async function loadGallery(app) {
  await app.openTab('Settings');
  await app.page.getByText('Delete my shared photos').waitFor();
  await app.navigate('Gallery', {lessonId: 'knit'});
  const cards = app.page.getByRole('button', {name: 'Photo by'});
  await cards.or(app.page.getByText('Be the first to share')).waitFor();
  return cards.allInnerTexts();
}

/** Fills `author`'s form with a 3000×2000 PNG. */
async function fillForm() {
  const buffer = await sharp({create: {width: 3000, height: 2000, channels: 3, background: 'teal'}})
    .png()
    .toBuffer();
  await loadGallery(author);
  await author.pressButton('Share your work');
  author.page.once('filechooser', chooser =>
    chooser.setFiles({name: 'photo.png', mimeType: 'image/png', buffer}),
  );
  await author.pressButton('Choose a photo');
  await author.page.getByLabel('Caption').fill('初めての帽子 🧶');
  await author.page.getByLabel('Nickname').fill('first-author');
  await author.page.getByRole('switch', {name: 'I accept these rules'}).click();
}

/** Returns the server's record. */
async function postPhoto() {
  await fillForm();
  const response = author.page.waitForResponse(
    candidate => candidate.request().method() === 'POST' && candidate.url().endsWith('/posts'),
  );
  await author.pressButton('Post');
  await author.page.getByRole('button', {name: 'Photo by first-author'}).waitFor();
  return (await response).json();
}

describe('two users of the real server', () => {
  it("shows one user's post to the other", async () => {
    await postPhoto();
    expect(await loadGallery(reader)).toEqual([expect.stringContaining('first-author\n初めての帽子 🧶')]);
  });

  it('shows the photo in the viewer at a long edge of 1600 pixels', async () => {
    await postPhoto();
    await loadGallery(reader);
    await reader.pressButton('Photo by first-author');
    const image = reader.page.getByTestId('photo-viewer').locator('img');
    expect(await image.evaluate(element => element.decode().then(() => element.naturalWidth))).toBe(1600);
  });

  it('hides a reported post from the reporter only', async () => {
    await postPhoto();
    await loadGallery(reader);
    await reader.pressButton('Report or block');
    await reader.pressButton('Hide this photo');
    await reader.page.getByRole('radio', {name: 'Offensive'}).click();
    await reader.pressButton('Report');
    await reader.page.getByText('Photo reported').waitFor();
    expect(await loadGallery(reader)).toEqual([]);
    expect(await loadGallery(author)).toHaveLength(1);
  });

  it("keeps a blocked user's post hidden after a reload", async () => {
    await postPhoto();
    await loadGallery(reader);
    await reader.pressButton('Report or block');
    await reader.pressButton('Block user');
    await reader.page.reload();
    await reader.page.waitForFunction('globalThis.purlscope?.navigationRef.isReady()');
    expect(await loadGallery(reader)).toEqual([]);
  });

  it('removes a post that its author deletes from its menu', async () => {
    await postPhoto();
    await author.pressButton('Options for your photo');
    await author.pressButton('Delete photo');
    await author.page.getByTestId('dialog').getByRole('button', {name: 'Delete'}).click();
    await author.page.getByText('1 shared photo was deleted').waitFor();
    expect(await loadGallery(reader)).toEqual([]);
  });

  it('removes the post and its files on "Delete my shared photos"', async () => {
    const {imageKey} = await postPhoto();
    await author.openTab('Settings');
    await author.pressButton('Delete my shared photos');
    await author.page.getByTestId('dialog').getByRole('button', {name: 'Delete'}).click();
    await author.page.getByText('1 shared photo was deleted').waitFor();
    expect(await loadGallery(reader)).toEqual([]);
    expect((await storage.listImageFiles()).join()).not.toContain(imageKey);
  });
});

describe('posting on a bad connection', () => {
  async function postWithoutResponse() {
    await fillForm();
    proxy.setFaults({dropsResponse: true});
    await author.pressButton('Post');
    await author.page.getByText('Your photo may already be public').waitFor();
    proxy.setFaults({});
    expect(await loadGallery(reader)).toHaveLength(1);
  }

  it('leaves one post, with the corrected caption, after a lost response', async () => {
    await postWithoutResponse();
    await author.page.getByLabel('Caption').fill('Corrected');
    await author.pressButton('Post');
    await author.page.getByRole('button', {name: 'Photo by first-author'}).waitFor();
    expect(await loadGallery(reader)).toEqual([expect.stringContaining('Corrected')]);
  });

  it('leaves no post after a lost response and Discard', async () => {
    await postWithoutResponse();
    await author.pressButton('Back');
    await Promise.all([proxy.waitUntil('answered', 'DELETE'), author.pressButton('Discard')]);
    expect(await loadGallery(reader)).toEqual([]);
  });

  it('leaves no post after Cancel during a delayed response', async () => {
    await fillForm();
    proxy.setFaults({responseDelayMs: 12_000});
    await Promise.all([proxy.waitUntil('answered', 'POST'), author.pressButton('Post')]);
    await Promise.all([proxy.waitUntil('answered', 'DELETE'), author.pressButton('Cancel posting')]);
    expect(await loadGallery(reader)).toEqual([]);
  });
});
