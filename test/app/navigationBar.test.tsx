import {screen} from '@testing-library/react-native';
import {NavigationBar} from 'expo-navigation-bar';
import {settingsChanged} from '@store/settingsSlice';
import {renderApp} from '../support/renderApp';

test.each([
  ['dark', 'light'],
  ['light', 'dark'],
])("the %s scheme gives Android's navigation bar %s buttons", async (scheme, expectedStyle) => {
  const app = await renderApp();
  await app.dispatch(settingsChanged({scheme}));
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(expectedStyle);
});
