import {screen} from '@testing-library/react-native';
import {press} from '../support/renderApp';
import {createCaller, createNewPost} from './fixtures';
import {blockUser, openGallery, renderAppWithPosts, setOnline} from './galleryApp';

it("shows an unblocked user's posts again", async () => {
  const app = await openGallery([{nickname: 'first-author', caption: 'A hat'}]);
  await blockUser('first-author');
  await app.openTab('Settings');
  await press(/Blocked users/);
  await press('Unblock first-author');
  await app.navigate('Gallery', {lessonId: 'knit'});
  expect(screen.getByText('A hat')).toBeOnTheScreen();
});

describe('Delete my shared photos', () => {
  async function openConfirmation() {
    const app = await renderAppWithPosts();
    const {installId, installSecret, language} = app.store.getState().settings;
    await app.services.galleryApi.createPost(
      {authorId: installId, secret: installSecret, language},
      createNewPost(),
    );
    await app.openTab('Settings');
    await press('Delete my shared photos');
    return {...app, listPosts: () => app.services.galleryApi.listPosts(createCaller(), 'knit')};
  }

  it("deletes the user's posts when confirmed", async () => {
    const app = await openConfirmation();
    await press('Delete');
    expect(await app.listPosts()).toEqual([]);
    expect(screen.getByText('Your shared photos were deleted')).toBeOnTheScreen();
  });

  it('deletes nothing when cancelled', async () => {
    const app = await openConfirmation();
    await press('Cancel');
    expect(await app.listPosts()).toHaveLength(1);
  });

  it('shows an error when offline', async () => {
    await setOnline(await openConfirmation(), false);
    await press('Delete');
    expect(screen.getByText("Couldn't delete your photos. Gallery needs a connection")).toBeOnTheScreen();
  });
});
