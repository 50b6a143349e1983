import type {Statement, TextRange} from '../syntax';

/**
 * Accepts any text: what no other rule matches becomes a `prose` statement.
 * Stops after `statementLimit` statements or `problemLimit` invalid rows.
 */
export function parse(
  text: string,
  options: {statementLimit: number; problemLimit: number; rejectLongRow: (range: TextRange) => never},
): Statement[];
