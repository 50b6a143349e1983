import en from '../locales/en/fabric.json';
import es from '../locales/es/fabric.json';
import ja from '../locales/ja/fabric.json';
import ko from '../locales/ko/fabric.json';
import zhHans from '../locales/zh-Hans/fabric.json';

export const fabric = {en, es, ja, ko, 'zh-Hans': zhHans};
