import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, press, renderApp} from '../support/renderApp';
import {createCaller, createNewPost} from './fixtures';
import {createGalleryTestServices} from './testServices';

export const HAT = {nickname: 'first-author', caption: 'A hat'};
export const SCARF = {nickname: 'second-author', caption: 'A scarf'};

/** Launches the app with `posts`, oldest first, in its gallery. Each nickname is a separate author. */
export async function renderAppWithPosts(posts = [], options = {}) {
  const services = {...createGalleryTestServices(), ...options.services};
  const callers = {};
  for (const post of posts.map(createNewPost)) {
    await services.galleryApi.createPost((callers[post.nickname] ??= createCaller()), post);
  }
  return renderApp({...options, services});
}

export async function openGallery(posts = [], options = {}) {
  const app = await renderAppWithPosts(posts, options);
  await app.navigate('Gallery', {lessonId: 'knit'});
  return app;
}

export async function setOnline(app, isOnline) {
  await act(async () => app.services.networkMonitor.setOnline(isOnline));
  await advanceTime(20);
}

export async function blockUser(nickname) {
  await press(`Report or block ${nickname}`);
  await press(/^Block user/);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function reportPost(nickname) {
  await press(`Report or block ${nickname}`);
  await press(/Hide this photo/);
  await press('Not knitting or crochet', 'radio');
  await press('Report');
}

export function createOwnPost({store, services}) {
  const {installId, installSecret, language} = store.getState().settings;
  return services.galleryApi.createPost(
    {authorId: installId, secret: installSecret, language},
    createNewPost(),
  );
}

export async function openPostPhoto(settings = {}) {
  const app = await openGallery([], {
    records: {settings: {nickname: 'own-nickname', communityRulesAccepted: true, ...settings}},
  });
  await press('Share your work');
  return {...app, createPost: jest.spyOn(app.services.galleryApi, 'createPost')};
}

export async function openFilledForm(settings = {}) {
  const app = await openPostPhoto(settings);
  await press('Choose a photo');
  typeText('Caption', 'A mitten');
  return app;
}
