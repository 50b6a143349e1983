import type {BrowserApp, OpenAppOptions, ViewportName} from '../browser/openApp';

/** One state of one screen. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Pick<OpenAppOptions, 'records' | 'preparePage'> {
  name: string;
  /** Viewports captured by default in addition to `phone` and `small`. */
  extraSizes?: ViewportName[];
  /** Brings a fresh install to the state to capture. */
  arrange(app: BrowserApp): Promise<unknown>;
}
