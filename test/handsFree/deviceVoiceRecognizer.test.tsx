import {getLocales} from 'expo-localization';
import {ExpoSpeechRecognitionModule as engine} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import {deviceVoiceRecognizer} from '@services/handsFree/deviceVoiceRecognizer';
import {SESSION_DELAY_MS, UTTERANCE_TIMEOUT_MS} from '@services/handsFree/RecognitionLoop';

jest.mock('expo-speech-recognition', () => ({ExpoSpeechRecognitionModule: {}}));

const handlersByEvent = new Map();
const emitEvent = (name, event) => handlersByEvent.get(name)?.(event);
const emitTranscript = transcript => emitEvent('result', {results: [{transcript}]});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  handlersByEvent.clear();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  getLocales.mockReturnValue([{languageCode: 'en', languageRegionCode: 'GB'}]);
  Object.assign(engine, {
    start: jest.fn(),
    abort: jest.fn(),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: async () => ({locales: ['en-GB', 'ja-JP'], installedLocales: ['en-GB']}),
    getMicrophonePermissionsAsync: async () => ({granted: true}),
    requestMicrophonePermissionsAsync: async () => ({granted: false}),
    addListener(name, handler) {
      handlersByEvent.set(name, handler);
      return {remove: () => handlersByEvent.delete(name)};
    },
  });
});

async function startListening(language = 'en') {
  const listener = {onStart: jest.fn(), onUtterance: jest.fn(), onProblem: jest.fn()};
  const stopListening = deviceVoiceRecognizer.startListening(language, ['next'], listener);
  await jest.advanceTimersByTimeAsync(SESSION_DELAY_MS);
  return {...listener, stopListening};
}

async function endSession(error) {
  emitEvent('error', {error});
  emitEvent('end');
  await jest.advanceTimersByTimeAsync(SESSION_DELAY_MS);
}

test('a session requires on-device recognition in an installed locale', async () => {
  await startListening();
  expect(engine.start).toHaveBeenCalledWith(
    expect.objectContaining({lang: 'en-GB', requiresOnDeviceRecognition: true}),
  );
});

test('a language without an on-device model starts no session', async () => {
  const {onProblem} = await startListening('ja');
  expect(onProblem).toHaveBeenCalledWith('languageMissing');
  expect(engine.start).not.toHaveBeenCalled();
});

test('a phone without on-device recognition starts no session', async () => {
  engine.supportsOnDeviceRecognition = () => false;
  await startListening();
  expect(engine.start).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('Android 12 is unsupported, because it may fall back to a server', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    expect(await deviceVoiceRecognizer.requestAccess('en')).toBe('unsupported');
  });
}

test('a refused microphone is reported', async () => {
  expect(await deviceVoiceRecognizer.requestAccess('en')).toBe('permissionDenied');
});

test('an interim result and its late final result are one utterance', async () => {
  const {onUtterance} = await startListening();
  emitTranscript('next');
  await jest.advanceTimersByTimeAsync(UTTERANCE_TIMEOUT_MS);
  emitTranscript('Next.');
  await endSession('aborted');
  await jest.advanceTimersByTimeAsync(UTTERANCE_TIMEOUT_MS);
  expect(onUtterance.mock.calls).toEqual([['next']]);
});

test('the first word of a longer sentence is not an utterance', async () => {
  const {onUtterance} = await startListening();
  emitTranscript('next');
  await jest.advanceTimersByTimeAsync(UTTERANCE_TIMEOUT_MS / 2);
  emitTranscript('next week');
  await jest.advanceTimersByTimeAsync(UTTERANCE_TIMEOUT_MS);
  expect(onUtterance.mock.calls).toEqual([['next week']]);
});

test('silence restarts the session indefinitely', async () => {
  await startListening();
  for (let index = 0; index < 10; index++) await endSession('no-speech');
  expect(engine.start).toHaveBeenCalledTimes(11);
});

test('repeated failures end the listening', async () => {
  const {onProblem} = await startListening();
  for (let index = 0; index < 10; index++) await endSession('audio-capture');
  expect(onProblem.mock.calls).toEqual([['failed']]);
});

test('stopping aborts the session and discards its transcript', async () => {
  const {onUtterance, stopListening} = await startListening();
  emitTranscript('next');
  stopListening();
  await jest.advanceTimersByTimeAsync(UTTERANCE_TIMEOUT_MS);
  expect(engine.abort).toHaveBeenCalledTimes(1);
  expect(onUtterance).not.toHaveBeenCalled();
});
