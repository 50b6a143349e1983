import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'expo-image';
import {Dimensions, FlatList, RefreshControl} from 'react-native';
import {GalleryError} from '@services/gallery/GalleryError';
import {advanceTime, press} from '../support/renderApp';
import {createCaller, createNewPost} from './fixtures';
import {blockUser, HAT, openGallery, renderAppWithPosts, reportPost, SCARF, setOnline} from './galleryApp';

const FULL_PAGE = Array.from({length: 30}, () => SCARF);
const VIEWPORT = {width: 390, height: 844};

const getGrid = () => screen.UNSAFE_getAllByType(FlatList).find(list => list.props.testID === 'post-grid');
const setWindowSize = size => Dimensions.set({window: {...size, scale: 2, fontScale: 1}});

beforeEach(() => setWindowSize(VIEWPORT));

async function scrollToRow(rowIndex) {
  const {data, numColumns, getItemLayout} = getGrid().props;
  const grid = screen.getByTestId('post-grid');
  const height = getItemLayout(data, Math.ceil(data.length / numColumns)).offset;
  const y = Math.max(0, Math.min(getItemLayout(data, rowIndex).offset, height - VIEWPORT.height));
  fireEvent(grid, 'layout', {nativeEvent: {layout: VIEWPORT}});
  fireEvent(grid, 'contentSizeChange', VIEWPORT.width, height);
  fireEvent.scroll(grid, {
    nativeEvent: {contentOffset: {x: 0, y}, layoutMeasurement: VIEWPORT, contentSize: {...VIEWPORT, height}},
  });
  await advanceTime(200);
}

/** The second scroll reveals the page that the first one loaded. */
async function scrollToEnd() {
  await scrollToRow(Infinity);
  await scrollToRow(Infinity);
}

async function pullToRefresh() {
  await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(20);
}

/** Starts a refresh whose response arrives after 5 s. */
async function startSlowRefresh({services: {galleryApi}}) {
  const {listPosts} = galleryApi;
  jest.spyOn(galleryApi, 'listPosts').mockImplementationOnce(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    return listPosts(...args);
  });
  await pullToRefresh();
}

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

  it('continues without a scroll when blocking leaves one post on each page', async () => {
    const sparsePage = [{...HAT, caption: 'A mitten'}, ...FULL_PAGE.slice(1)];
    await openGallery([HAT, ...sparsePage, ...sparsePage]);
    await blockUser('second-author');
    expect(await screen.findByText('A hat')).toBeOnTheScreen();
  });

  it('loads the next page when the end is reached during a refresh', async () => {
    await startSlowRefresh(await openGallery([HAT, ...FULL_PAGE]));
    await scrollToEnd();
    await advanceTime(5000);
    await advanceTime(20);
    expect(getGrid().props.data).toHaveLength(31);
  });
});

describe('scroll position', () => {
  async function scrollToHat() {
    const app = await openGallery([...FULL_PAGE, HAT, ...FULL_PAGE.slice(10)]);
    expect(screen.queryByText('A hat')).toBeNull();
    await scrollToRow(10);
    return app;
  }

  it('survives a second offline', async () => {
    const app = await scrollToHat();
    await setOnline(app, false);
    expect(screen.getByText('Gallery needs a connection')).toBeOnTheScreen();
    await setOnline(app, true);
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });

  it('survives a rotation', async () => {
    await scrollToHat();
    await act(async () => setWindowSize({width: 844, height: 390}));
    expect(screen.getAllByText(/^A (hat|scarf)$/)[0]).toHaveTextContent('A hat');
  });
});

describe('refreshing', () => {
  it('requests a failed image again', async () => {
    await openGallery([HAT]);
    const queryImage = () => within(screen.getByTestId('post-grid')).UNSAFE_queryByType(Image);
    act(() => queryImage().props.onError());
    expect(queryImage()).toBeNull();
    await pullToRefresh();
    expect(queryImage()).not.toBeNull();
  });

  it.each([
    ['a gallery', [HAT]],
    ['an empty gallery', []],
  ])('shows a new post in %s', async (_description, posts) => {
    const app = await openGallery(posts);
    await app.services.galleryApi.createPost(createCaller(), createNewPost(SCARF));
    await pullToRefresh();
    expect(screen.getByText('A scarf')).toBeOnTheScreen();
  });

  it('keeps the posts and shows an error when a refresh fails', async () => {
    const app = await openGallery([HAT]);
    jest
      .spyOn(app.services.galleryApi, 'listPosts')
      .mockRejectedValue(new GalleryError({kind: 'noResponse'}));
    await pullToRefresh();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
    expect(screen.getByText('Gallery needs a connection')).toBeOnTheScreen();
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

  describe('when a refresh adds a newer post', () => {
    async function refreshBehindViewer() {
      const app = await openGallery([HAT]);
      await startSlowRefresh(app);
      await press(/Photo by first-author/);
      await app.services.galleryApi.createPost(createCaller(), createNewPost(SCARF));
      await advanceTime(5100);
      return app;
    }

    it('keeps the same photo on its first page', async () => {
      await refreshBehindViewer();
      expect(getGrid().props.data).toHaveLength(2);
      expect(getViewer().getAllByLabelText(/Photo by/)[0]).toHaveAccessibleName('Photo by first-author');
    });

    it('reports the post on screen', async () => {
      const {services} = await refreshBehindViewer();
      await reportPost('first-author');
      expect(await services.galleryApi.listPosts(createCaller(), 'knit')).toMatchObject([
        {...SCARF, status: 'visible'},
        {...HAT, status: 'reported'},
      ]);
    });
  });

  it('closes on Back and stays in the gallery', async () => {
    const app = await openGallery([HAT]);
    await press(/Photo by first-author/);
    await app.goBack();
    expect(screen.queryByTestId('photo-viewer')).toBeNull();
    expect(screen.getByText('A hat')).toBeOnTheScreen();
  });
});
