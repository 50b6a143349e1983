import en from '../locales/en/galleryErrors.json';
import es from '../locales/es/galleryErrors.json';
import ja from '../locales/ja/galleryErrors.json';
import ko from '../locales/ko/galleryErrors.json';
import zhHans from '../locales/zh-Hans/galleryErrors.json';

export const galleryErrors = {en, es, ja, ko, 'zh-Hans': zhHans};
