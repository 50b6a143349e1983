/** The marks of a written pattern's preview. Independent of the palette, whose default resembles the error color. */
export const MARK_COLORS = {
  light: {
    understood: '#2b7340',
    question: '#7a5400',
    questionHighlight: '#fcebb0',
    questionSurface: '#fffaea',
  },
  dark: {
    understood: '#86cf9b',
    question: '#f3cb56',
    questionHighlight: '#54471f',
    questionSurface: '#2e2a1f',
  },
};
