import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {advanceTime, press} from '../support/renderApp';
import {tap} from '../support/tap';
import {createCaller} from './fixtures';
import {blockUser, createOwnPost, HAT, SCARF, openGallery, renderAppWithPosts, setOnline} from './galleryApp';

it("shows an unblocked user's posts again", async () => {
  const app = await openGallery([{nickname: 'first-author', caption: 'A hat'}]);
  await blockUser('first-author');
  await app.openTab('Settings');
  await press(/Blocked users/);
  await press('Unblock first-author');
  await app.navigate('Gallery', {lessonId: 'knit'});
  expect(screen.getByText('A hat')).toBeOnTheScreen();
});

it('unblocks one user on a double tap', async () => {
  const app = await openGallery([HAT, SCARF]);
  await blockUser('first-author');
  await blockUser('second-author');
  await app.navigate('BlockedUsers');
  await advanceTime(1000);
  await tap(/^Unblock/);
  await tap(/^Unblock/);
  expect(Object.keys(app.store.getState().blocks)).toHaveLength(1);
});

it.each([
  ['Community rules', 'Be kind'],
  ['Gallery privacy', 'What everyone sees'],
])('opens %s', async (rowLabel, expectedText) => {
  await (await renderAppWithPosts()).openTab('Settings');
  await press(rowLabel);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe("the operator's contact address", () => {
  async function pressContactRow() {
    await (await renderAppWithPosts()).openTab('Settings');
    await press(/gallery@example.com/);
  }

  it('opens in the mail app', async () => {
    await pressContactRow();
    expect(Linking.openURL).toHaveBeenCalledWith('mailto:gallery@example.com');
  });

  it('is copied on a phone without a mail app', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles mailto'));
    await pressContactRow();
    expect(screen.getByText('Email address copied')).toBeOnTheScreen();
  });
});

describe('Delete my shared photos', () => {
  async function openConfirmation() {
    const app = await renderAppWithPosts();
    await createOwnPost(app);
    await app.openTab('Settings');
    await press('Delete my shared photos');
    return {...app, listPosts: () => app.services.galleryApi.listPosts(createCaller(), 'knit')};
  }

  it("deletes the user's posts when confirmed", async () => {
    const app = await openConfirmation();
    await press('Delete');
    expect(await app.listPosts()).toEqual([]);
    expect(screen.getByText('1 shared photo was deleted')).toBeOnTheScreen();
  });

  it('claims no deletion on an install that owns no post', async () => {
    const app = await renderAppWithPosts([HAT]);
    await app.openTab('Settings');
    await press('Delete my shared photos');
    await press('Delete');
    expect(screen.getByText(/There was nothing to delete/)).toBeOnTheScreen();
    expect(screen.queryByText(/(was|were) deleted/)).toBeNull();
  });

  it('deletes nothing when cancelled', async () => {
    const app = await openConfirmation();
    await press('Cancel');
    expect(await app.listPosts()).toHaveLength(1);
  });

  it('shows an error when offline', async () => {
    await setOnline(await openConfirmation(), false);
    await press('Delete');
    expect(screen.getByText('Nothing was deleted. Gallery needs a connection')).toBeOnTheScreen();
  });
});
