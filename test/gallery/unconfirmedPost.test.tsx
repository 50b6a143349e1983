import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {GalleryError} from '@services/gallery/GalleryError';
import {advanceTime, press} from '../support/renderApp';
import {createCaller} from './fixtures';
import {openFilledForm, setOnline, typeText} from './galleryApp';

const NO_RESPONSE = new GalleryError({kind: 'noResponse'});

const dropResponse = () => Promise.reject(NO_RESPONSE);
const delayResponse = post => new Promise(resolve => setTimeout(resolve, 5000, post));

/** Submits a post that the gallery stores. `deliverResponse` determines what the app receives. */
async function submitPost(deliverResponse) {
  const app = await openFilledForm();
  app.createPost.mockImplementationOnce((...args) => app.createPost(...args).then(deliverResponse));
  await press('Post');
  return app;
}

async function discardPost(app) {
  await app.goBack();
  await press('Discard');
}

async function listCaptions({services}) {
  return (await services.galleryApi.listPosts(createCaller(), 'knit')).map(post => post.caption);
}

describe('after a lost response', () => {
  it('says that the photo may be public, and not that the phone is offline', async () => {
    await submitPost(dropResponse);
    expect(screen.getByText(/may already be public/)).toBeOnTheScreen();
    expect(screen.queryByText(/back online/)).toBeNull();
  });

  it('omits that message while the keyboard is open', async () => {
    await submitPost(dropResponse);
    const endCoordinates = {screenX: 0, screenY: 544, width: 390, height: 300};
    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates}));
    expect(screen.queryByText(/may already be public/)).toBeNull();
  });

  it('posts a corrected caption once', async () => {
    const app = await submitPost(dropResponse);
    typeText('Caption', 'Two mittens');
    await press('Post');
    expect(await listCaptions(app)).toEqual(['Two mittens']);
  });

  it('says in the discard dialog when the photo is removed', async () => {
    await (await submitPost(dropResponse)).goBack();
    expect(screen.getByText(/removes it as soon as it can reach the gallery/)).toBeOnTheScreen();
  });

  it('leaves no post after Discard', async () => {
    const app = await submitPost(dropResponse);
    await discardPost(app);
    expect(await listCaptions(app)).toEqual([]);
  });

  it('withdraws a post discarded offline after a relaunch', async () => {
    const app = await submitPost(dropResponse);
    await setOnline(app, false);
    await discardPost(app);
    expect(await listCaptions(app)).toEqual(['A mitten']);
    await setOnline(await app.relaunch(), true);
    expect(await listCaptions(app)).toEqual([]);
  });

  it('repeats the withdrawal until the gallery confirms it', async () => {
    const app = await submitPost(dropResponse);
    const withdrawDraft = jest
      .spyOn(app.services.galleryApi, 'withdrawDraft')
      .mockRejectedValueOnce(NO_RESPONSE);
    await discardPost(app);
    await advanceTime(120_000);
    expect(withdrawDraft).toHaveBeenCalledTimes(2);
    expect(app.store.getState().settings.pendingWithdrawals).toEqual([]);
  });
});

describe('during an upload', () => {
  it('Cancel aborts the request', async () => {
    const {createPost} = await submitPost(delayResponse);
    await press('Cancel posting');
    expect(createPost.mock.calls[0][2].signal.aborted).toBe(true);
  });

  it('Cancel keeps the form and leaves no post', async () => {
    const app = await submitPost(delayResponse);
    await press('Cancel posting');
    await advanceTime(5000);
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('A mitten');
    expect(await listCaptions(app)).toEqual([]);
  });

  it('Cancel allows posting again', async () => {
    const app = await submitPost(delayResponse);
    await press('Cancel posting');
    await press('Post');
    expect(await listCaptions(app)).toEqual(['A mitten']);
  });

  it('Discard leaves no post although the upload finished behind the dialog', async () => {
    const app = await submitPost(delayResponse);
    await app.goBack();
    await advanceTime(5000);
    await press('Discard');
    expect(await listCaptions(app)).toEqual([]);
  });
});
