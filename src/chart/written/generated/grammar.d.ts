import type {Statement} from '../syntax';

/** Accepts any text: what no other rule matches becomes a `prose` statement. Stops at `statementLimit`. */
export function parse(text: string, options: {statementLimit: number}): Statement[];
