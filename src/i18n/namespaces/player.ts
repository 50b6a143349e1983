import en from '../locales/en/player.json';
import es from '../locales/es/player.json';
import ja from '../locales/ja/player.json';
import ko from '../locales/ko/player.json';
import zhHans from '../locales/zh-Hans/player.json';

export const player = {en, es, ja, ko, 'zh-Hans': zhHans};
