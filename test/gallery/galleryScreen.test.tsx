import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {RefreshControl, View} from 'react-native';
import {GalleryError} from '@services/gallery/GalleryError';
import {advanceTime, press} from '../support/renderApp';
import {createCaller, createNewPost} from './fixtures';
import {blockUser, openGallery, renderAppWithPosts, setOnline} from './galleryApp';

const HAT = {nickname: 'first-author', caption: 'A hat'};
const SCARF = {nickname: 'second-author', caption: 'A scarf'};
const FULL_PAGE = Array.from({length: 30}, () => SCARF);

/** The test renderer computes no layout, so this reports rows that are 100 high, and scrolls to the last. */
async function scrollToEnd() {
  const viewport = {x: 0, y: 0, width: 390, height: 300};
  for (let batch = 0; batch < 5; batch++) {
    const grid = screen.getByTestId('post-grid');
    const rows = grid.findAll(node => node.props.onCellLayout);
    const height = 100 * (rows.at(-1).props.index + 1);
    fireEvent(grid, 'layout', {nativeEvent: {layout: viewport}});
    for (const row of rows) {
      fireEvent(row.findByType(View), 'layout', {
        nativeEvent: {layout: {...viewport, y: 100 * row.props.index, height: 100}},
      });
    }
    fireEvent(grid, 'contentSizeChange', viewport.width, height);
    fireEvent.scroll(grid, {
      nativeEvent: {
        contentOffset: {x: 0, y: height - viewport.height},
        layoutMeasurement: viewport,
        contentSize: {...viewport, height},
      },
    });
    await advanceTime(200);
  }
}

async function pullToRefresh() {
  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(20);
}

async function reportPost(nickname) {
  await press(`Report or block ${nickname}`);
  await press(/Hide this photo/);
  await press('Not knitting or crochet', 'radio');
  await press('Report');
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
    await openGallery([], {services: {galleryApi: {listPosts: () => new Promise(() => {})}}});
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('is unavailable in a build without a gallery address', async () => {
    await openGallery([], {services: {galleryApi: null}});
    expect(screen.getByText('The gallery is unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Share your work')).toBeNull();
  });

  it.each([
    [{kind: 'offline'}, 'Gallery needs a connection'],
    [{kind: 'server'}, 'Try again later'],
    [{kind: 'rejected', code: 'unknownLesson', message: 'Server text'}, 'Server text'],
  ])('shows the failure %j as %j', async (failure, expectedText) => {
    await openGallery([], {
      services: {galleryApi: {listPosts: () => Promise.reject(new GalleryError(failure))}},
    });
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

  it('loads when the connection returns', async () => {
    const app = await renderAppWithPosts([HAT]);
    await setOnline(app, false);
    await app.navigate('Gallery', {lessonId: 'knit'});
    await setOnline(app, true);
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it('loads the next page at the end of the list', async () => {
    await openGallery([HAT, ...FULL_PAGE]);
    await scrollToEnd();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });

  it('offers a retry when the next page fails', async () => {
    const app = await renderAppWithPosts([HAT, ...FULL_PAGE]);
    const {listPosts} = app.services.galleryApi;
    jest
      .spyOn(app.services.galleryApi, 'listPosts')
      .mockImplementationOnce(listPosts)
      .mockRejectedValueOnce(new GalleryError({kind: 'server'}));
    await app.navigate('Gallery', {lessonId: 'knit'});
    await scrollToEnd();
    await press('Try again');
    await scrollToEnd();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });

  it('continues past a page whose posts are all blocked', async () => {
    await openGallery([HAT, ...FULL_PAGE, ...FULL_PAGE, ...FULL_PAGE]);
    await blockUser('second-author');
    await advanceTime(20);
    expect(await screen.findByText('A hat')).toBeOnTheScreen();
  });

  it('continues past a blocked page that follows visible posts', async () => {
    await openGallery([HAT, ...FULL_PAGE, ...FULL_PAGE, {...HAT, caption: 'A mitten'}]);
    await blockUser('second-author');
    await scrollToEnd();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });

  it('shows a new post after a pull to refresh', async () => {
    const app = await openGallery([HAT]);
    await app.services.galleryApi.createPost(createCaller(), createNewPost(SCARF));
    await pullToRefresh();
    expect(screen.getByText('A scarf')).toBeOnTheScreen();
  });

  it('keeps the posts and shows an error when a refresh fails', async () => {
    const app = await openGallery([HAT]);
    jest.spyOn(app.services.galleryApi, 'listPosts').mockRejectedValue(new GalleryError({kind: 'offline'}));
    await pullToRefresh();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
    expect(screen.getByText('Gallery needs a connection')).toBeOnTheScreen();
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

  it('shows the post again with an error when the report fails', async () => {
    const app = await openGallery([HAT]);
    jest.spyOn(app.services.galleryApi, 'reportPost').mockRejectedValue(new GalleryError({kind: 'server'}));
    await reportPost('first-author');
    expect(screen.getByText('A hat')).toBeOnTheScreen();
    expect(screen.getByText("Your report wasn't sent. Try again later")).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  const getViewer = () => within(screen.getByTestId('photo-viewer'));

  it('opens on the tapped photo', async () => {
    await openGallery([HAT, SCARF]);
    await press(/Photo by first-author/);
    expect(getViewer().getByText('A hat')).toBeOnTheScreen();
  });

  it("shows the next photo's caption after a swipe", async () => {
    await openGallery([HAT, SCARF]);
    await press(/Photo by second-author/);
    const size = {width: 390, height: 844};
    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: {x: 390, y: 0},
        layoutMeasurement: size,
        contentSize: {...size, width: 780},
      },
    });
    expect(getViewer().getByText('A hat')).toBeOnTheScreen();
  });

  it('closes on Back and stays in the gallery', async () => {
    const app = await openGallery([HAT]);
    await press(/Photo by first-author/);
    await app.goBack();
    expect(screen.queryByTestId('photo-viewer')).toBeNull();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });
});
