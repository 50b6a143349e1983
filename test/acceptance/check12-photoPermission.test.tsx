import {screen} from '@testing-library/react-native';
import {openGallery} from '../gallery/galleryApp';
import {press} from '../support/renderApp';

async function shareWithDeniedSources(deniedSources) {
  const {services} = await openGallery();
  services.photoPicker.getDeniedSources.mockResolvedValue(deniedSources);
  await press('Share your work');
  return services.photoPicker;
}

describe('acceptance check 12', () => {
  it.each([
    [['library'], 'Photo access is off'],
    [['camera', 'library'], 'Camera and photo access are off'],
  ])('explains that %j is denied and offers "Open Settings"', async (deniedSources, expectedText) => {
    await shareWithDeniedSources(deniedSources);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const photoPicker = await shareWithDeniedSources(['library']);
    await press('Open Settings');
    expect(photoPicker.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
