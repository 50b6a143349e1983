import {screen} from '@testing-library/react-native';
import {SPEECH_MS_PER_CHARACTER} from '../../dev/speech/SilentSpeechEngine';
import {getCaption, openLesson, waitUntilPaused} from '../support/player';
import {advanceTime, press} from '../support/renderApp';

const settings = {captionSpeechEnabled: true};
const FIRST_CAPTION_MS = getCaption('knit', 0).length * SPEECH_MS_PER_CHARACTER;

test('nothing is read aloud until it is chosen', async () => {
  const app = await openLesson('knit');
  await press('Play');
  expect(app.services.speechEngine.spokenTexts).toEqual([]);
});

test("a caption is read in the app's language", async () => {
  const app = await openLesson('knit', {settings: {...settings, language: 'ja'}});
  await press('再生');
  expect(app.services.speechEngine.spokenTexts).toEqual([getCaption('knit', 0, {language: 'ja'})]);
});

test('playback waits for the sentence and then goes on', async () => {
  const app = await openLesson('knit', {settings});
  await press('Play');
  await advanceTime(FIRST_CAPTION_MS - 200);
  expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 0});
  await advanceTime(400);
  expect(app.getPlayer()).toMatchObject({status: 'playing', stepIndex: 1});
});

test('Again reads the caption again', async () => {
  const app = await openLesson('knit', {settings: {...settings, stepByStepEnabled: true}});
  await press('Next');
  await waitUntilPaused(app);
  await press('Again');
  await advanceTime(500);
  expect(app.services.speechEngine.spokenTexts).toEqual([getCaption('knit', 0), getCaption('knit', 0)]);
});

test('a run of the same stitch is read once', async () => {
  const app = await openLesson('garter', {settings});
  await press('Play');
  while (app.getPlayer().stepIndex < 2) await advanceTime(500);
  expect(app.services.speechEngine.spokenTexts).toHaveLength(1);
});

test.each(['Pause', 'Gallery', 'Back'])('%s stops the voice', async name => {
  const app = await openLesson('knit', {settings});
  await press('Play');
  expect(app.services.speechSynthesizer.isSpeaking()).toBe(true);
  await press(name);
  expect(app.services.speechSynthesizer.isSpeaking()).toBe(false);
});

test('a phone without a voice for the language says so and reads nothing', async () => {
  const app = await openLesson('knit');
  app.services.speechEngine.voiceLanguageTags = ['ja-JP'];
  await press('Playback options');
  await press(/Read captions aloud/, 'switch');
  expect(screen.getByRole('switch', {name: /This phone has no English voice/})).toBeOnTheScreen();
  await press('Close');
  await press('Play');
  expect(app.services.speechEngine.spokenTexts).toEqual([]);
});
