import sharp from 'sharp';
import type {ImageSize} from '@services/gallery/schemas';
import {createCaller, createJpegBlob, createNewPost, createPaddedJpeg, JPEG_BYTES} from '../gallery/fixtures';
import {createUploadForm, getAuthHeaders, setUpTestServer} from './support/testServer';

const server = setUpTestServer();
const author = createCaller();

const createImage = (width: number, height: number) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});
const createImageField = (bytes: Uint8Array) => ({image: createJpegBlob(bytes)});

async function getServedMetadata(upload: Buffer, size: ImageSize = 'full') {
  const post = await server.api.createPost(author, createNewPost(createImageField(upload)));
  const response = await server.app.inject(`/images/${post.imageKey}?size=${size}`);
  return sharp(response.rawPayload).metadata();
}

describe('an accepted upload', () => {
  it('loses its EXIF and GPS data', async () => {
    const exif = {IFD0: {Make: 'camera'}, IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}};
    const upload = await createImage(40, 30).withExif(exif).jpeg().toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();
    expect((await getServedMetadata(upload)).exif).toBeUndefined();
  });

  it('is rotated by its EXIF orientation', async () => {
    const upload = await createImage(40, 30).withMetadata({orientation: 6}).jpeg().toBuffer();
    expect(await getServedMetadata(upload)).toMatchObject({width: 30, height: 40});
  });

  it('is reduced to a long edge of 1600 pixels', async () => {
    const upload = await createImage(1500, 2000).jpeg().toBuffer();
    expect(await getServedMetadata(upload)).toMatchObject({width: 1200, height: 1600});
  });

  it('gets a square thumbnail', async () => {
    const upload = await createImage(1600, 1200).jpeg().toBuffer();
    expect(await getServedMetadata(upload, 'thumbnail')).toMatchObject({width: 512, height: 512});
  });

  it("is stored under its image key, not the client's file name", async () => {
    const form = createUploadForm(author);
    form.set('image', createJpegBlob(), '../outside.jpg');
    const {imageKey} = await (await server.sendUpload(getAuthHeaders(author), form)).json();
    const prefix = `${imageKey.slice(0, 2)}/${imageKey}`;
    expect((await server.storage.listImageFiles()).sort()).toEqual([
      `${prefix}.full.jpg`,
      `${prefix}.thumbnail.jpg`,
    ]);
  });

  it('stores no second image when its idempotency key is repeated', async () => {
    const newPost = createNewPost();
    await server.api.createPost(author, newPost);
    await server.api.createPost(author, newPost);
    expect(await server.storage.listImageFiles()).toHaveLength(2);
  });

  it("is later than its lesson's newest post after the clock has moved back", async () => {
    await server.api.createPost(author, createNewPost());
    await server.storage.runQuery(`update posts set created_at = '2999-01-01T00:00:00.000Z'`);
    expect((await server.api.createPost(author, createNewPost())).createdAt).toBe('2999-01-01T00:00:00.001Z');
  });
});

describe('a rejected upload', () => {
  it.each([
    ['an unknown lesson', 404, 'unknownLesson', async () => ({lessonId: 'macrame'})],
    ['no nickname', 400, 'invalidNickname', async () => ({nickname: undefined})],
    ['an abusive nickname', 400, 'abusiveNickname', async () => ({nickname: 'gilipollas'})],
    ['an abusive caption', 400, 'abusiveCaption', async () => ({caption: 'fuck this scarf'})],
    ['a long caption', 400, 'invalidCaption', async () => ({caption: 'a'.repeat(201)})],
    [
      'a caption over the field size',
      400,
      'invalidCaption',
      async () => ({caption: `a${' '.repeat(5000)}b`}),
    ],
    ["another author's id", 403, 'forbidden', async () => ({authorId: createCaller().authorId})],
    ['no image', 400, 'invalidImage', async () => ({image: undefined})],
    ['two files', 400, 'invalidRequest', async () => ({secondImage: createJpegBlob()})],
    ['a PNG', 400, 'invalidImage', async () => createImageField(await createImage(8, 8).png().toBuffer())],
    ['a truncated header', 400, 'invalidImage', async () => createImageField(JPEG_BYTES.subarray(0, 20))],
    ['truncated pixel data', 400, 'invalidImage', async () => createImageField(JPEG_BYTES.subarray(0, -10))],
    ['over 2 MB', 413, 'imageTooLarge', async () => createImageField(createPaddedJpeg(2_097_153))],
    [
      '16 megapixels',
      413,
      'tooManyPixels',
      async () => createImageField(await createImage(4000, 4000).jpeg().toBuffer()),
    ],
  ])('with %s gets %d %s and leaves no post or file', async (_description, status, code, createOverrides) => {
    const response = await server.sendUpload(
      getAuthHeaders(author),
      createUploadForm(author, await createOverrides()),
    );
    expect([response.status, (await response.json()).code]).toEqual([status, code]);
    expect(await server.storage.runQuery('select from posts union all select from image_deletions')).toEqual(
      [],
    );
    expect(await server.storage.listImageFiles()).toEqual([]);
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nab',
    ],
  ])('with the malformed %s body gets 400', async (contentType, body) => {
    const response = await server.sendUpload({...getAuthHeaders(author), 'Content-Type': contentType}, body);
    expect(response.status).toBe(400);
  });
});
