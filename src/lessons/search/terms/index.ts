import type {Language} from '@constants/languages';

import {en} from './en';
import {es} from './es';
import {ja} from './ja';
import {ko} from './ko';
import type {SearchTerms} from './SearchTerms';
import {zhHans} from './zhHans';

export const SEARCH_TERMS: Record<Language, SearchTerms> = {en, es, ja, ko, 'zh-Hans': zhHans};

export function splitTerms(list: string | undefined): string[] {
  return list ? list.split(', ') : [];
}
