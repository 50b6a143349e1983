import en from '../locales/en/paste.json';
import es from '../locales/es/paste.json';
import ja from '../locales/ja/paste.json';
import ko from '../locales/ko/paste.json';
import zhHans from '../locales/zh-Hans/paste.json';

export const paste = {en, es, ja, ko, 'zh-Hans': zhHans};
