/** The 3D scene looks the same in the light and dark schemes. */
export const SCENE_COLORS = {
  yarn: '#F2E3C8',
  backgroundCentre: '#3D485C',
  backgroundEdge: '#1B212D',
};

export const ROLE_COLORS = {
  oldLoop: '#4C8DF0',
  newLoop: '#FF6B57',
  workingYarn: '#FFD23F',
};

export const YARN_COLORS = {
  cream: SCENE_COLORS.yarn,
  coral: '#F08A76',
  mustard: '#E8B850',
  sage: '#9DC29A',
  sky: '#8DB6E2',
  lilac: '#C3A5E0',
};

export type YarnColorName = keyof typeof YARN_COLORS;
