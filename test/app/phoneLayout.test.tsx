import {screen} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {RootStack} from '@navigation/RootStack';
import {pressBackButton} from '../support/backButton';
import {press, renderApp} from '../support/renderApp';

const {insets} = initialWindowMetrics;

function getHostAncestors(element) {
  if (!element.parent) return [];
  return [element.parent, ...getHostAncestors(element.parent)].filter(({type}) => typeof type === 'string');
}

/** Sums inline styles only: Jest does not compile Tailwind classes. */
function sumAncestorStyle(element, property) {
  return getHostAncestors(element).reduce(
    (sum, {props}) => sum + (StyleSheet.flatten(props.style)?.[property] ?? 0),
    0,
  );
}

let app;

beforeEach(async () => {
  app = await renderApp();
  await app.openTab('Settings');
});

test('the header clears the status bar', () => {
  expect(sumAncestorStyle(screen.getByRole('heading', {name: 'Settings'}), 'paddingTop')).toBe(insets.top);
});

test('the tab bar clears the home indicator', () => {
  expect(sumAncestorStyle(screen.getByRole('tab', {name: 'Learn'}), 'paddingBottom')).toBe(insets.bottom);
});

test("the tab bar has the role that the platform's screen reader knows", () => {
  const ancestors = getHostAncestors(screen.getByRole('tab', {name: 'Learn'}));
  expect(ancestors.map(({props}) => props.role ?? props.accessibilityRole)).toContain(
    Platform.select({ios: 'tabbar', android: 'tablist'}),
  );
});

test("a stack screen's content clears the home indicator", async () => {
  await app.navigate('About');
  expect(sumAncestorStyle(screen.getByText('Privacy'), 'paddingBottom')).toBe(insets.bottom);
});

test('the controls of a sheet are separate accessibility elements', async () => {
  await press(/Language/);
  expect(getHostAncestors(screen.getByTestId('sheet')).filter(({props}) => props.accessible)).toHaveLength(0);
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await press(/Language/);
  expect(screen.queryByRole('tab', {name: 'Learn'})).toBeNull();
  await press('Close');
  expect(screen.getByRole('tab', {name: 'Learn'})).toBeOnTheScreen();
});

test('the hardware Back button closes a sheet', async () => {
  await press(/Language/);
  await pressBackButton();
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test.each(['Player', 'ChartEditor'])('a drag across %s does not navigate back', name => {
  const route = RootStack().props.children.find(({props}) => props.name === name);
  expect(route.props.options.fullScreenGestureEnabled).toBe(false);
});
