import en from '../locales/en/projects.json';
import es from '../locales/es/projects.json';
import ja from '../locales/ja/projects.json';
import ko from '../locales/ko/projects.json';
import zhHans from '../locales/zh-Hans/projects.json';

export const projects = {en, es, ja, ko, 'zh-Hans': zhHans};
