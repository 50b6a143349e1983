/** SVG geometry shared by the illustrations and the app icon. Each shape is centred on the origin. */
export const ARTWORK = {
  ballRadius: 40,
  ballBandPath: 'M-38.6 10.4Q-20 -22 10.4 -38.6A40 40 0 0 1 34.6 -20Q2 -2 -20 34.6A40 40 0 0 1 -38.6 10.4Z',
  ballStrandsPath:
    'M-34.6 20Q-13 -15 20 -34.6M-28.3 28.3Q-6 -9 28.3 -28.3' +
    'M-38.6 -10.4Q-33 -8 -28.5 -4.4M-32.8 -22.9Q-26 -20 -20 -14.6M-22.9 -32.8Q-16 -30 -10.6 -23.6M-10.4 -38.6Q-5 -36 -1 -31.6' +
    'M-10.5 20.5Q-2 30 1 40M-2.4 10.6Q10 23 14 37.5M6.4 1.4Q21 14 25.7 30.6M15.4 -6.8Q30 5 34.6 20M25 -14Q36 -6 39.8 4',
  needlePath: 'M-3.5 -70H3.5V58L0 78L-3.5 58Z',
  needleKnobPath: 'M-7.5 -74a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0Z',
  hookPath:
    'M4 -68C4 -82 -7 -82 -10 -70L-12 -59Q-7 -60 -3 -65L-4 -14Q-8 -6 -8 6V68a8 8 0 0 0 16 0V6Q8 -6 4 -14Z',
  rowHeight: 13,
  woodFill: '#f3d5a4',
  woodStroke: '#9a6632',
} as const;

/** Relative commands for both legs of one knit stitch, 20 units wide, starting at its top left. */
const STITCH_COMMANDS = 'c8 1 11 11 10 20c-8 -1 -11 -11 -10 -20zm20 0c-8 1 -11 11 -10 20c8 -1 11 -11 10 -20z';

export function getStitchRowPath(stitchCount: number): string {
  return Array.from({length: stitchCount}, (_, index) => `M${index * 20} 0${STITCH_COMMANDS}`).join('');
}
