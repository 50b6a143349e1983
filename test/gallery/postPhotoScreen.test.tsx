import {act, fireEvent, screen} from '@testing-library/react-native';
import {GalleryError} from '@services/gallery/GalleryError';
import {advanceTime, press, setAppState} from '../support/renderApp';
import {createJpegBlob, createPaddedJpeg} from './fixtures';
import {openFilledForm, openGallery, openPostPhoto, setOnline, typeText} from './galleryApp';

describe('posting', () => {
  it('returns to the gallery, which shows the post', async () => {
    const app = await openFilledForm();
    await press('Post');
    expect(app.navigationRef.getRootState().routes.map(route => route.name)).toEqual(['Tabs', 'Gallery']);
    expect(screen.getByText('A mitten')).toBeOnTheScreen();
  });

  it("offers no report or block on the user's own post", async () => {
    await openFilledForm();
    await press('Post');
    expect(screen.getByText('You')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Report or block/)).toBeNull();
  });

  it('shows progress while uploading', async () => {
    const {createPost} = await openFilledForm();
    createPost.mockReturnValue(new Promise(() => {}));
    await press('Post');
    act(() => createPost.mock.calls[0][2].onProgress(0.42));
    expect(screen.getByRole('button', {name: 'Posting…'})).toBeBusy();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 42});
  });

  it('sends one request for a double tap', async () => {
    const {createPost} = await openFilledForm();
    const button = screen.getByRole('button', {name: 'Post'});
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(createPost).toHaveBeenCalledTimes(1);
  });
});

describe('nickname', () => {
  it('is required on the first post', async () => {
    const {createPost} = await openFilledForm({nickname: null});
    await press('Post');
    expect(screen.getByText('Use a nickname of 3 to 20 characters.')).toBeOnTheScreen();
    expect(createPost).not.toHaveBeenCalled();
  });

  it('is stored by the first post', async () => {
    const app = await openFilledForm({nickname: null});
    typeText('Nickname', ' 編み物 ');
    await press('Post');
    expect((await app.relaunch()).store.getState().settings.nickname).toBe('編み物');
  });

  it('can be changed for a later post', async () => {
    await openFilledForm();
    await press('Change nickname');
    typeText('Nickname', 'new-nickname');
    await press('Post');
    expect(screen.getByText('new-nickname')).toBeOnTheScreen();
  });
});

describe('community rules', () => {
  it('must be accepted before the first post', async () => {
    const {createPost} = await openFilledForm({communityRulesAccepted: false});
    await press('Post');
    expect(screen.getByText('Accept the rules to post.')).toBeOnTheScreen();
    expect(createPost).not.toHaveBeenCalled();
  });

  it('are not asked for again after the first post', async () => {
    await openFilledForm({communityRulesAccepted: false});
    await press('I accept these rules', 'switch');
    await press('Post');
    await press('Share your work');
    expect(screen.queryByText('Community rules')).toBeNull();
  });
});

describe('failures', () => {
  it('opens the nickname field when the server rejects the stored nickname', async () => {
    const {createPost} = await openFilledForm();
    createPost.mockRejectedValue(
      new GalleryError({kind: 'rejected', code: 'abusiveNickname', message: 'Server text'}),
    );
    await press('Post');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('own-nickname');
    expect(screen.getByText(/This nickname has a word/)).toBeOnTheScreen();
  });

  it('asks for a photo when there is none', async () => {
    await openPostPhoto();
    await press('Post');
    expect(screen.getByText('Add a photo first.')).toBeOnTheScreen();
  });

  it('refuses a caption of 201 characters', async () => {
    const {createPost} = await openFilledForm();
    typeText('Caption', 'a'.repeat(201));
    await press('Post');
    expect(screen.getByText('Use up to 200 characters of plain text, on up to 10 lines.')).toBeOnTheScreen();
    expect(createPost).not.toHaveBeenCalled();
  });

  it('refuses a photo over 2 MB', async () => {
    const {services} = await openPostPhoto();
    const file = createJpegBlob(createPaddedJpeg(2_097_153));
    services.photoPicker.pickPhoto.mockResolvedValue({uri: 'file:///large.jpg', file});
    await press('Choose a photo');
    expect(screen.getByText(/larger than 2 MB/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your photo')).toBeNull();
  });

  it('refuses a post offline and does not queue it', async () => {
    const app = await openFilledForm();
    await setOnline(app, false);
    await press('Post');
    await setOnline(app, true);
    await advanceTime(5000);
    expect(screen.getByText(/Posting needs a connection/)).toBeOnTheScreen();
    expect(app.createPost).not.toHaveBeenCalled();
  });

  it.each([
    [{kind: 'rejected', code: 'invalidNickname', message: 'Server text'}, 'Server text'],
    [{kind: 'server'}, 'Try again later'],
  ])('shows the failure %j as %j and keeps the form', async (failure, expectedText) => {
    const {createPost} = await openFilledForm();
    createPost.mockRejectedValue(new GalleryError(failure));
    await press('Post');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('A mitten');
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  it('keeps the previous photo and shows an error when the picker fails', async () => {
    const {services} = await openFilledForm();
    services.photoPicker.pickPhoto.mockRejectedValue(new Error('No camera'));
    await press('Take a photo');
    expect(screen.getByText(/Couldn't get the photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  async function denyCameraPrompt() {
    const {services} = await openPostPhoto();
    services.photoPicker.pickPhoto.mockResolvedValueOnce(null);
    services.photoPicker.getDeniedSources.mockResolvedValue(['camera']);
    await press('Take a photo');
    return services.photoPicker;
  }

  it('explains a denial at the prompt', async () => {
    await denyCameraPrompt();
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  it('keeps the library usable when the camera is denied', async () => {
    await denyCameraPrompt();
    await press('Choose a photo');
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  it('removes the explanation on return from granting access', async () => {
    const photoPicker = await denyCameraPrompt();
    photoPicker.getDeniedSources.mockResolvedValue([]);
    await setAppState('active');
    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});

it('restores a photo picked while Android had destroyed the activity', async () => {
  const {services} = await openGallery();
  services.photoPicker.getPendingPhoto.mockResolvedValueOnce({
    uri: 'file:///pending.jpg',
    file: createJpegBlob(),
  });
  await press('Share your work');
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

it.each([
  ['Cancel', 'PostPhoto'],
  ['Discard', 'Gallery'],
])('asks before leaving a draft, and %s leads to %s', async (buttonName, expectedRoute) => {
  const app = await openFilledForm();
  await app.goBack();
  await press(buttonName);
  expect(app.navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});
