import {createWordSet} from '../text/vocabulary';

const GENERIC_WORDS =
  createWordSet(`the a your for of st pattern patterns section sequence panel repeat row rows round rounds
  next last final following : - . inch`);

/** Returns what a name and a reference to it share: "lace" for "Lace Pattern:" and for "the lace stitch". */
export function getNameKey(words: string): string {
  return words
    .replace(/\bst (?:- )?st\b/, 'stockinette')
    .split(' ')
    .filter(word => word !== '' && !GENERIC_WORDS.has(word))
    .join(' ')
    .replace('ribbing', 'rib');
}
