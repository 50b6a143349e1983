/** The length to which every text limit applies: Unicode code points after trimming. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length;
}
