import en from '../locales/en/patterns.json';
import es from '../locales/es/patterns.json';
import ja from '../locales/ja/patterns.json';
import ko from '../locales/ko/patterns.json';
import zhHans from '../locales/zh-Hans/patterns.json';

export const patterns = {en, es, ja, ko, 'zh-Hans': zhHans};
