import {screen} from '@testing-library/react-native';
import {GalleryError} from '@services/gallery/GalleryError';
import {press} from '../support/renderApp';
import {createCaller} from './fixtures';
import {
  createOwnPost,
  HAT,
  openGallery,
  renderAppWithPosts,
  reportPost,
  SCARF,
  setOnline,
} from './galleryApp';

function openGalleryWith(listPosts) {
  return openGallery([], {services: {galleryApi: {listPosts, listOwnHiddenPosts: async () => []}}});
}

describe('states', () => {
  it('shows captions and nicknames, newest first', async () => {
    await openGallery([HAT, SCARF]);
    expect(screen.getAllByText(/^A (hat|scarf)$|-author$/).map(text => text.props.children)).toEqual([
      'second-author',
      'A scarf',
      'first-author',
      'A hat',
    ]);
  });

  it('invites the first post when empty', async () => {
    await openGallery();
    expect(screen.getByText('Be the first to share')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await openGalleryWith(() => new Promise(() => {}));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('is unavailable in a build without a gallery address', async () => {
    await openGallery([], {services: {galleryApi: null}});
    expect(screen.getByText('The gallery is unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Share your work')).toBeNull();
  });

  it.each([
    [{kind: 'noResponse'}, 'Gallery needs a connection'],
    [{kind: 'noResponse'}, "The gallery isn't answering."],
    [{kind: 'server'}, 'Try again later'],
    [{kind: 'rejected', code: 'unknownLesson', message: 'Server text'}, 'Server text'],
  ])('shows the failure %j as %j', async (failure, expectedText) => {
    await openGalleryWith(() => Promise.reject(new GalleryError(failure)));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads on a retry after a failure', async () => {
    const app = await renderAppWithPosts([HAT]);
    jest
      .spyOn(app.services.galleryApi, 'listPosts')
      .mockRejectedValueOnce(new GalleryError({kind: 'server'}));
    await app.navigate('Gallery', {lessonId: 'knit'});
    await press('Try again');
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });

  it('loads on a retry when the system did not report the reconnection', async () => {
    const app = await renderAppWithPosts([HAT]);
    await setOnline(app, false);
    await app.navigate('Gallery', {lessonId: 'knit'});
    expect(screen.getByText(/Your phone is offline/)).toBeOnTheScreen();
    app.services.networkMonitor.setOnlineWithoutEvent(true);
    await press('Try again');
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const app = await renderAppWithPosts([HAT]);
    await setOnline(app, false);
    await app.navigate('Gallery', {lessonId: 'knit'});
    await setOnline(app, true);
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  it('sends the chosen reason', async () => {
    const app = await openGallery([HAT]);
    const sendReport = jest.spyOn(app.services.galleryApi, 'reportPost');
    await reportPost('first-author');
    expect(sendReport).toHaveBeenCalledWith(expect.anything(), expect.any(String), 'notKnitting');
  });

  it('hides the post before the server answers', async () => {
    const app = await openGallery([HAT, SCARF]);
    jest.spyOn(app.services.galleryApi, 'reportPost').mockReturnValue(new Promise(() => {}));
    await reportPost('first-author');
    expect(screen.queryByText('A hat')).toBeNull();
    expect(screen.getByText('A scarf')).toBeOnTheScreen();
  });

  it.each([
    [{kind: 'offline'}, "Your report wasn't sent. Gallery needs a connection"],
    [{kind: 'noResponse'}, "Couldn't confirm your report. The gallery isn't answering."],
    [{kind: 'server'}, "Couldn't confirm your report. Try again later"],
  ])('shows the post again after the failure %j, with %j', async (failure, expectedText) => {
    const app = await openGallery([HAT]);
    jest.spyOn(app.services.galleryApi, 'reportPost').mockRejectedValue(new GalleryError(failure));
    await reportPost('first-author');
    expect(screen.getByText('A hat')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not show the post again if it no longer exists', async () => {
    const app = await openGallery([HAT]);
    const error = new GalleryError({kind: 'rejected', code: 'notFound', message: 'Server text'});
    jest.spyOn(app.services.galleryApi, 'reportPost').mockRejectedValue(error);
    await reportPost('first-author');
    expect(screen.queryByText('A hat')).toBeNull();
  });
});

describe("the user's own post", () => {
  async function openGalleryWithOwnPost(reportCount = 0) {
    const app = await renderAppWithPosts([HAT]);
    const {id} = await createOwnPost(app);
    for (let index = 0; index < reportCount; index++) {
      await app.services.galleryApi.reportPost(createCaller(), id, 'spam');
    }
    await app.navigate('Gallery', {lessonId: 'knit'});
    return app;
  }

  async function deleteOwnPost() {
    await press('Options for your photo');
    await press('Delete photo');
    await press('Delete');
  }

  it('is deleted from its menu', async () => {
    const {services} = await openGalleryWithOwnPost();
    await deleteOwnPost();
    expect(screen.queryByText('A swatch')).toBeNull();
    expect(await services.galleryApi.listPosts(createCaller(), 'knit')).toMatchObject([HAT]);
  });

  it('stays when it is deleted offline', async () => {
    await setOnline(await openGalleryWithOwnPost(), false);
    await deleteOwnPost();
    expect(screen.getByText('A swatch')).toBeOnTheScreen();
    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  });

  it('is marked and explained once it is hidden', async () => {
    await openGalleryWithOwnPost(3);
    await press(/Your photo is hidden/);
    expect(screen.getByText('Hidden from others')).toBeOnTheScreen();
    expect(screen.getByText(/write to gallery@example.com/)).toBeOnTheScreen();
  });
});
