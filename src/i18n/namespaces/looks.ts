import en from '../locales/en/looks.json';
import es from '../locales/es/looks.json';
import ja from '../locales/ja/looks.json';
import ko from '../locales/ko/looks.json';
import zhHans from '../locales/zh-Hans/looks.json';

export const looks = {en, es, ja, ko, 'zh-Hans': zhHans};
