export {common} from './common';
export {settings} from './settings';
export {lessons} from './lessons';
