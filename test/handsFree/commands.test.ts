import {LANGUAGES} from '@constants/languages';
import {i18n} from '@i18n/i18n';
import {findSpokenCommand} from '@services/handsFree/commands';

test.each(LANGUAGES)('the three phrases that the %s hint quotes are the three commands', language => {
  const phrases = i18n
    .getFixedT(
      language,
      'handsFree',
    )('phraseHint')
    .match(/(?<=[“«「])[^”»」]+/g);
  expect(phrases.map(phrase => findSpokenCommand(phrase, language))).toEqual(['next', 'back', 'again']);
});

test('case, spacing and punctuation are ignored', () => {
  expect(findSpokenCommand(' Next row.', 'en')).toBe('next');
});

test.each(['see you next week', 'my back', 'not again', 'next next'])('"%s" is not a command', transcript => {
  expect(findSpokenCommand(transcript, 'en')).toBeUndefined();
});
