/** Photos are viewed on near-black in both colour schemes. */
export const PHOTO_VIEWER_BACKGROUND = '#0b0c0e';
