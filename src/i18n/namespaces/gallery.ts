import en from '../locales/en/gallery.json';
import es from '../locales/es/gallery.json';
import ja from '../locales/ja/gallery.json';
import ko from '../locales/ko/gallery.json';
import zhHans from '../locales/zh-Hans/gallery.json';

export const gallery = {en, es, ja, ko, 'zh-Hans': zhHans};
