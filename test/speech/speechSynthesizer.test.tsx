import {Platform} from 'react-native';
import {SpeechSynthesizer, START_TIMEOUT_MS} from '@services/speech/SpeechSynthesizer';
import {SilentSpeechEngine, SPEECH_MS_PER_CHARACTER} from '../../dev/speech/SilentSpeechEngine';

let engine;
let speech;

beforeEach(() => {
  jest.useFakeTimers();
  engine = new SilentSpeechEngine();
  speech = new SpeechSynthesizer(engine);
});

function startText(text, language = 'en') {
  const handleEnd = jest.fn();
  speech.speakText(text, language).then(handleEnd);
  return handleEnd;
}

test('a text that outlasts the start timeout resolves when the voice ends', async () => {
  const handleEnd = startText('x'.repeat(200));
  await jest.advanceTimersByTimeAsync(199 * SPEECH_MS_PER_CHARACTER);
  expect(handleEnd).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(SPEECH_MS_PER_CHARACTER);
  expect(handleEnd).toHaveBeenCalled();
});

test('a new text interrupts the current one', async () => {
  const handleEnd = startText('Knit one');
  await jest.advanceTimersByTimeAsync(10);
  startText('Purl one');
  await jest.advanceTimersByTimeAsync(10);
  expect(handleEnd).toHaveBeenCalled();
  expect(speech.isSpeaking()).toBe(true);
});

test('a text stopped before the engine has started is never spoken', async () => {
  startText('Knit one');
  speech.stopSpeaking();
  await jest.advanceTimersByTimeAsync(10);
  expect(engine.spokenTexts).toEqual([]);
});

test('a text that never starts resolves at the start timeout', async () => {
  engine.speak = () => {};
  const handleEnd = startText('Knit one');
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);
  expect(handleEnd).toHaveBeenCalled();
});

test('a text that starts and never ends times out', async () => {
  engine.speak = (_, {onStart}) => onStart();
  const handleEnd = startText('Knit one');
  await jest.advanceTimersByTimeAsync(2 * START_TIMEOUT_MS);
  expect(handleEnd).toHaveBeenCalled();
});

test('subscribers learn when speech starts and ends', async () => {
  const listener = jest.fn();
  speech.subscribe(listener);
  startText('Knit one');
  await jest.advanceTimersByTimeAsync(1000);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('Android gets a language code and iOS a tag', async () => {
  const speak = jest.spyOn(engine, 'speak');
  startText('下针', 'zh-Hans');
  await jest.advanceTimersByTimeAsync(0);
  expect(speak.mock.lastCall[1].language).toBe({android: 'zh', ios: 'zh-CN'}[Platform.OS]);
});

test.each([
  ['es', ['es-MX'], true],
  ['ko', ['ko'], true],
  ['ko', ['kok-IN'], false],
  ['zh-Hans', ['zh-HK'], false],
  ['ja', [], false],
])('hasVoice(%s) with the voices %j is %s', async (language, tags, expected) => {
  engine.voiceLanguageTags = tags;
  expect(await speech.hasVoice(language)).toBe(expected);
});

test('an engine that cannot list its voices has none', async () => {
  engine.getAvailableVoicesAsync = () => Promise.reject(new Error('Unable to get voices'));
  expect(await speech.hasVoice('en')).toBe(false);
});
