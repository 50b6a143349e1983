import {useFonts} from 'expo-font';
import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {TextInput} from 'react-native';
import {addFlushMethod} from '../gl/addFlushMethod';
import {simulateFontScale} from './simulateFontScale';
import {suppressClickAfterDrag} from './suppressClickAfterDrag';

// Native builds embed the fonts through expo-font's config plugin; a browser has to load them.
const fontFiles = require.context('../../src/assets/fonts', false, /\.ttf$/);
const FONTS = Object.fromEntries(
  fontFiles.keys().map(key => [key.slice('./'.length, -'.ttf'.length), fontFiles<string>(key)]),
);

// BottomSheetTextInput calls this on blur, and react-native-web has only its predecessor.
TextInput.State.currentlyFocusedInput ??= () => TextInput.State.currentlyFocusedField() as never;

const fontScale = Number(new URLSearchParams(globalThis.location?.search).get('fontScale'));
if (fontScale > 1) simulateFontScale(fontScale);

export function BrowserPreview({children}: PropsWithChildren): ReactNode {
  const [areFontsLoaded, error] = useFonts(FONTS);
  useEffect(() => suppressClickAfterDrag(), []);
  useEffect(() => addFlushMethod(), []);
  if (error) throw error;
  return areFontsLoaded ? children : null;
}
