import en from '../locales/en/handsFree.json';
import es from '../locales/es/handsFree.json';
import ja from '../locales/ja/handsFree.json';
import ko from '../locales/ko/handsFree.json';
import zhHans from '../locales/zh-Hans/handsFree.json';

export const handsFree = {en, es, ja, ko, 'zh-Hans': zhHans};
