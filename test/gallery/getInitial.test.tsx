import {getInitial} from '@components/gallery/getInitial';

const FLAG_OF_SCOTLAND = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';

it.each([
  ['moss', 'M'],
  ['🇯🇵🇰🇷 moss', '🇯🇵'],
  [`${FLAG_OF_SCOTLAND}moss`, FLAG_OF_SCOTLAND],
  ['👩🏽‍🦱moss', '👩🏽‍🦱'],
  ['1\ufe0f\u20e3moss', '1\ufe0f\u20e3'],
  ['e\u0301cru', 'É'],
  ['뜨개질'.normalize('NFD'), '뜨'],
  ['\u200b\u2800moss', 'M'],
])('gives %j the initial %j', (nickname, expectedInitial) => {
  expect(getInitial(nickname)).toBe(expectedInitial);
});
