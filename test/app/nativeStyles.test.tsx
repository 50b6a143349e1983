// Other tests render without Tailwind. These compile it as a phone build does and run NativeWind's native runtime.
import {fireEvent, screen} from '@testing-library/react-native';
import {execFileSync} from 'node:child_process';
import {Platform, StyleSheet} from 'react-native';
import {cssToReactNativeRuntime} from 'react-native-css-interop/css-to-rn';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {getThemeColors} from '@styles/themeColors';
import {inlineRem} from '../../nativewind.config';
import {press, renderApp} from '../support/renderApp';

const css = execFileSync('npx', ['tailwindcss', '--input', 'src/styles/global.css'], {
  encoding: 'utf8',
  stdio: 'pipe',
  env: {...process.env, NATIVEWIND_OS: Platform.OS},
});

// Tailwind scans whole files, and takes these words of other code and of comments for classes.
const NON_CLASS_WORDS = ['block', 'filter', 'grid', 'outline', 'resize', 'static', 'tabular-nums'];

function getBackgroundColors() {
  const views = screen.root.findAll(({type}) => type === 'View');
  return views.map(({props}) => StyleSheet.flatten(props.style)?.backgroundColor);
}

beforeEach(async () => {
  setupAllComponents();
  registerCSS(css, {inlineRem});
  await (await renderApp()).openTab('Settings');
});

test('text combines its classes, at 16 dp per rem, with its inline style', () => {
  expect(screen.getByText('Language')).toHaveStyle({
    fontSize: 16,
    lineHeight: 24,
    fontFamily: 'NotoSans-Regular',
  });
});

test('a segment is at least 44 dp tall', () => {
  expect(screen.getByRole('radio', {name: 'Dark'})).toHaveStyle({minHeight: 44});
});

test('colour classes follow the palette and the scheme', async () => {
  await press('Heather', 'radio');
  await press('Dark', 'radio');
  expect(getBackgroundColors()).toContain(getThemeColors('purple', 'dark').tint300);
});

test('a control shows that it is pressed', () => {
  fireEvent(screen.getByRole('tab', {name: 'Learn'}), 'pressIn');
  expect(StyleSheet.flatten(screen.getByRole('tab', {name: 'Learn'}).props.style).opacity).toBeCloseTo(0.6);
});

test('no class in src/ has a property that phones ignore', () => {
  const warnings = Object.entries(cssToReactNativeRuntime(css, {inlineRem}).rules).flatMap(
    ([className, rule]) => (rule.warnings ?? []).map(warning => ({className, ...warning})),
  );
  expect(
    warnings.filter(
      ({className, property}) => !NON_CLASS_WORDS.includes(className) && !property.startsWith('-moz-'),
    ),
  ).toEqual([]);
});
