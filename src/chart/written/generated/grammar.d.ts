import type {Statement} from '../syntax';

/** Accepts any text: what no other rule matches becomes a `prose` statement. */
export function parse(text: string): Statement[];
