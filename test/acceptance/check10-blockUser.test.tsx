import {screen} from '@testing-library/react-native';
import {blockUser, openGallery} from '../gallery/galleryApp';

const POSTS = [
  {nickname: 'first-author', caption: 'Post 1'},
  {nickname: 'second-author', caption: 'Post 2'},
  {nickname: 'first-author', caption: 'Post 3'},
];

const getCaptions = () => screen.getAllByText(/^Post \d$/).map(text => text.props.children);

describe('acceptance check 10', () => {
  it("hides all of a blocked user's posts", async () => {
    await openGallery(POSTS);
    await blockUser('first-author');
    expect(getCaptions()).toEqual(['Post 2']);
  });

  it('keeps them hidden after a relaunch', async () => {
    const app = await openGallery(POSTS);
    await blockUser('first-author');
    const relaunchedApp = await app.relaunch();
    await relaunchedApp.navigate('Gallery', {lessonId: 'knit'});
    expect(getCaptions()).toEqual(['Post 2']);
  });
});
