import en from '../locales/en/chart.json';
import es from '../locales/es/chart.json';
import ja from '../locales/ja/chart.json';
import ko from '../locales/ko/chart.json';
import zhHans from '../locales/zh-Hans/chart.json';

export const chart = {en, es, ja, ko, 'zh-Hans': zhHans};
