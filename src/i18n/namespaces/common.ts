import en from '../locales/en/common.json';
import es from '../locales/es/common.json';
import ja from '../locales/ja/common.json';
import ko from '../locales/ko/common.json';
import zhHans from '../locales/zh-Hans/common.json';

export const common = {en, es, ja, ko, 'zh-Hans': zhHans};
