import en from '../locales/en/settings.json';
import es from '../locales/es/settings.json';
import ja from '../locales/ja/settings.json';
import ko from '../locales/ko/settings.json';
import zhHans from '../locales/zh-Hans/settings.json';

export const settings = {en, es, ja, ko, 'zh-Hans': zhHans};
