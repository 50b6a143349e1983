import {readLabel} from '../statements/labels';
import type {RowLabel} from '../statements/statement';
import {Scanner} from '../text/Scanner';
import type {Token} from '../text/tokens';

export const MAX_LABEL_LENGTH = 14;

/** Returns the label with which `tokens` start. */
export function findRowLabel(tokens: readonly Token[]): RowLabel | null {
  return readLabel(new Scanner(tokens.slice(0, MAX_LABEL_LENGTH + 1)))?.label ?? null;
}
