import en from '../locales/en/editor.json';
import es from '../locales/es/editor.json';
import ja from '../locales/ja/editor.json';
import ko from '../locales/ko/editor.json';
import zhHans from '../locales/zh-Hans/editor.json';

export const editor = {en, es, ja, ko, 'zh-Hans': zhHans};
