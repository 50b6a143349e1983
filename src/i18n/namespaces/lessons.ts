import en from '../locales/en/lessons.json';
import es from '../locales/es/lessons.json';
import ja from '../locales/ja/lessons.json';
import ko from '../locales/ko/lessons.json';
import zhHans from '../locales/zh-Hans/lessons.json';

export const lessons = {en, es, ja, ko, 'zh-Hans': zhHans};
