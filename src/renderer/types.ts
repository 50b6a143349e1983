import type {IUniform} from 'three';

import type {NeedleLook, YarnLook} from '@constants/looks';
import type {Fabric, Frame} from '@engine/types';

export type Uniforms = Record<string, IUniform>;

export interface SceneFrame extends Frame {
  /** Set when the only strand is a finished fabric, which never changes and so can be shaded by its relief. */
  fabricBounds?: Fabric['bounds'];
}

/** Colours are CSS hex strings. */
export interface Appearance {
  yarnLook: YarnLook;
  needleLook: NeedleLook;
  yarnColor: string;
  backgroundColors: readonly [centre: string, edge: string];
  /** Reflects the scene in the plane x=0, for left-handed lessons. */
  isMirrored: boolean;
}

/** The user's camera, relative to a frame's default view: radians added, and a factor on the distance. */
export interface Orbit {
  yaw: number;
  pitch: number;
  distance: number;
}
