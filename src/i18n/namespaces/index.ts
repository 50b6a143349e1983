export {common} from './common';
export {learn} from './learn';
export {lessons} from './lessons';
export {looks} from './looks';
export {projects} from './projects';
export {settings} from './settings';
