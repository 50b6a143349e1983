import {screen} from '@testing-library/react-native';
import {getLocales} from 'expo-localization';
import licenses from '@assets/licenses.json';
import {getThemeColors} from '@styles/themeColors';
import {press, renderApp} from '../support/renderApp';

async function openSettings() {
  const app = await renderApp();
  await app.openTab('Settings');
  return app;
}

test('the language starts from that of the device', async () => {
  getLocales.mockReturnValueOnce([{languageTag: 'zh-CN'}]);
  await openSettings();
  expect(screen.getByRole('heading', {name: '设置'})).toBeOnTheScreen();
});

test('choosing a language changes the text and typeface at once', async () => {
  await openSettings();
  await press(/Language/);
  await press('日本語', 'radio');
  expect(screen.getByRole('heading', {name: '設定'})).toHaveStyle({fontFamily: 'NotoSansJP-Bold'});
});

test('the chart symbols follow the language until the user chooses them', async () => {
  getLocales.mockReturnValueOnce([{languageTag: 'ko-KR'}]);
  await openSettings();
  expect(screen.getByRole('radio', {name: /JIS/})).toBeChecked();
});

test('the dark scheme applies at once', async () => {
  await openSettings();
  await press('Dark', 'radio');
  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({
    color: getThemeColors('red', 'dark').foreground,
  });
});

test.each([
  ['Heather', 'radio', {palette: 'purple'}],
  ['Dark', 'radio', {scheme: 'dark'}],
  ['Mohair', 'radio', {defaultYarnLook: 'mohair'}],
  ['Bamboo', 'radio', {defaultNeedleLook: 'bamboo'}],
  ['Left', 'radio', {handedness: 'left'}],
  ['Japanese (JIS)', 'radio', {chartSymbols: 'jis'}],
  ['Vibrate when counting', 'switch', {hapticsEnabled: false}],
])('the effect of pressing "%s" survives a relaunch', async (name, role, expected) => {
  const app = await openSettings();
  await press(name, role);
  expect((await app.relaunch()).store.getState().settings).toMatchObject(expected);
});

test('About states that shared photos are public', async () => {
  await openSettings();
  await press('About and privacy');
  expect(screen.getByText('Shared photos are public')).toBeOnTheScreen();
});

test('pressing a package shows its licence text', async () => {
  await openSettings();
  await press('Open-source licences');
  await press(licenses[0].name);
  expect(screen.getByText(licenses[0].text)).toBeOnTheScreen();
});
