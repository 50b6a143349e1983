import type {YarnRole} from '@engine/types';

import type {Appearance} from './types';

export const ROLE_COLORS: Record<YarnRole, string> = {
  oldLoop: '#4C8DF0',
  newLoop: '#FF6B57',
  workingYarn: '#FFD23F',
};

export const DEFAULT_APPEARANCE: Appearance = {
  yarnLook: 'wool',
  needleLook: 'wood',
  yarnColor: '#F3E7D0',
  backgroundColors: ['#3D485C', '#1B212D'],
  isMirrored: false,
};
