import type {Scene} from '../scene';

export const scenes: Scene[] = [{name: 'top', arrange: app => app.openTab('Settings')}];
