import {screen} from '@testing-library/react-native';
import {createDeviceGalleryApi} from '@services/gallery/deviceGalleryApi';
import {createTestNetworkMonitor} from '../gallery/testServices';
import {paintStitches} from '../support/chartEditor';
import {getCaption, openScene} from '../support/player';
import {createProjectRecords, createStockinetteText, PATTERN_ID, PROJECT_ID} from '../support/projects';
import {press, renderApp} from '../support/renderApp';
import {getCounter} from '../support/renderCounter';

function createOfflineOptions() {
  return {
    records: createProjectRecords({chartText: createStockinetteText(4), currentRow: 1}),
    services: {
      networkMonitor: createTestNetworkMonitor(false),
      galleryApi: createDeviceGalleryApi('http://localhost'),
    },
  };
}

const openKnitLesson = () => openScene('Player', {source: {lessonId: 'knit'}}, createOfflineOptions());

describe('acceptance check 9: in airplane mode', () => {
  beforeEach(() => {
    globalThis.fetch = jest.fn().mockRejectedValue(new Error('Network request failed'));
  });

  it('a lesson renders and steps', async () => {
    const app = await openKnitLesson();
    await press('Next step');
    expect(screen.getByText(getCaption('knit', 1))).toBeOnTheScreen();
    expect(app.renderFrame).toHaveBeenCalled();
    expect(fetch).not.toHaveBeenCalled();
  });

  it('a pattern is edited and written out', async () => {
    const app = await renderApp(createOfflineOptions());
    await app.navigate('ChartEditor', {patternId: PATTERN_ID});
    await paintStitches(app, 'Purl', 1, 1);
    await press('Instructions');
    expect(screen.getByRole('button', {name: 'Row 1 (RS): p1, k3'})).toBeOnTheScreen();
    expect(fetch).not.toHaveBeenCalled();
  });

  it('a project counts rows', async () => {
    const app = await renderApp(createOfflineOptions());
    await app.navigate('ProjectDetail', {projectId: PROJECT_ID});
    await press('Next row');
    expect(getCounter()).toHaveTextContent('2');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('the gallery shows "Gallery needs a connection"', async () => {
    await openKnitLesson();
    await press('Gallery');
    expect(screen.getByText('Gallery needs a connection')).toBeOnTheScreen();
  });
});
