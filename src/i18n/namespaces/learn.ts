import en from '../locales/en/learn.json';
import es from '../locales/es/learn.json';
import ja from '../locales/ja/learn.json';
import ko from '../locales/ko/learn.json';
import zhHans from '../locales/zh-Hans/learn.json';

export const learn = {en, es, ja, ko, 'zh-Hans': zhHans};
