// Each stitch as a list of movements, so that a lesson can teach it one step at a time or work it in one go.
import type {Crocheter} from './Crocheter';
import type {HookDirection} from './hookPoses';
import type {RestingSection} from './Work';

/** What the viewer must see during a movement. */
export type Subject = 'insertion' | 'hole' | 'behindWork' | 'yarnOver' | 'loops';

export interface Movement {
  stepId: string;
  subject: Subject;
  run: (crocheter: Crocheter) => void;
}

const TRANSLUCENT = {hook: {opacity: 0.55}};

function createInsertion(stepId: string, strands: RestingSection[], direction?: HookDirection): Movement {
  return {
    stepId,
    subject: 'insertion',
    run(crocheter) {
      strands.forEach(({section}) => crocheter.builder.yarn.setRole(section, 'oldLoop'));
      crocheter.insertHook(strands, direction);
    },
  };
}

function createYarnOver(stepId: string, subject: Subject): Movement {
  return {stepId, subject, run: crocheter => crocheter.wrapYarn()};
}

function createDrawThrough(stepId: string, loopCount: number, subject: Subject = 'loops'): Movement {
  return {
    stepId,
    subject,
    run(crocheter) {
      crocheter.queueChanges(TRANSLUCENT);
      crocheter.drawThroughLoops(loopCount);
    },
  };
}

/** Only a stitch's first turn of the hook is a step of its own. */
function addCatch(movement: Movement): Movement {
  return {
    ...movement,
    run(crocheter) {
      crocheter.catchYarn();
      movement.run(crocheter);
    },
  };
}

function getFirstCatch(subject: Subject): Movement[] {
  return [
    createYarnOver('yarnOver', subject),
    {stepId: 'turnHook', subject, run: crocheter => crocheter.catchYarn()},
  ];
}

const PULL_UP: Movement = {stepId: 'pullUpLoop', subject: 'hole', run: crocheter => crocheter.pullUpLoop()};

const YARN_OVER_FIRST: Movement = {
  stepId: 'yarnOverFirst',
  subject: 'yarnOver',
  run(crocheter) {
    crocheter.wrapYarn();
    crocheter.keepWrap();
  },
};

export function getPullUp(strands: RestingSection[], direction?: HookDirection): Movement[] {
  return [createInsertion('insertHook', strands, direction), ...getFirstCatch('behindWork'), PULL_UP];
}

function getFinish(loopCount: number): Movement[] {
  return [
    createYarnOver('yarnOverToFinish', 'yarnOver'),
    addCatch(createDrawThrough('finishStitch', loopCount)),
  ];
}

export function getChainMovements(): Movement[] {
  return [...getFirstCatch('yarnOver'), createDrawThrough('finishStitch', 1)];
}

export function getSlipStitchMovements(strands: RestingSection[]): Movement[] {
  return [
    createInsertion('insertHook', strands),
    ...getFirstCatch('behindWork'),
    createDrawThrough('finishStitch', 1, 'hole'),
  ];
}

export function getSingleCrochetMovements(strands: RestingSection[], direction?: HookDirection): Movement[] {
  return [...getPullUp(strands, direction), ...getFinish(2)];
}

export function getHalfDoubleCrochetMovements(strands: RestingSection[]): Movement[] {
  return [YARN_OVER_FIRST, ...getPullUp(strands), ...getFinish(3)];
}

export function getDoubleCrochetMovements(strands: RestingSection[]): Movement[] {
  return [
    YARN_OVER_FIRST,
    ...getPullUp(strands),
    createYarnOver('yarnOverAgain', 'yarnOver'),
    addCatch(createDrawThrough('drawThroughTwo', 2)),
    ...getFinish(2),
  ];
}

export function getDecreaseMovements(
  firstStrands: RestingSection[],
  nextStrands: RestingSection[],
): Movement[] {
  return [
    ...getPullUp(firstStrands),
    createInsertion('insertIntoNext', nextStrands),
    createYarnOver('yarnOverAgain', 'behindWork'),
    addCatch({...PULL_UP, stepId: 'pullUpNextLoop'}),
    ...getFinish(3),
  ];
}
