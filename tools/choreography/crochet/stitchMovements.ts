// Each stitch as a list of movements, so that a lesson can teach it one step at a time or work it in one go.
import type {Direction} from '../poses';
import type {HookController} from './HookController';
import type {RestingSection} from './CrochetFabric';

/** What the viewer must see during a movement. */
export type Subject = 'insertion' | 'hole' | 'behindWork' | 'yarnOver' | 'loops';

export interface Movement {
  stepId: string;
  subject: Subject;
  run: (controller: HookController) => void;
}

const TRANSLUCENT = {hook: {opacity: 0.55}};

/** `strands` is empty for a magic ring, which needs no opening and is marked by its lesson. */
function createInsertion(stepId: string, strands: RestingSection[], direction?: Direction): Movement {
  return {
    stepId,
    subject: 'insertion',
    run(controller) {
      if (strands.length > 0) controller.colors.markTargets(strands.map(({section}) => section));
      controller.insertHook(strands, direction);
    },
  };
}

function createYarnOver(stepId: string, subject: Subject): Movement {
  return {stepId, subject, run: controller => controller.wrapYarn()};
}

function createDrawThrough(stepId: string, loopCount: number, subject: Subject = 'loops'): Movement {
  return {
    stepId,
    subject,
    run(controller) {
      controller.queueChanges(TRANSLUCENT);
      controller.drawThroughLoops(loopCount);
    },
  };
}

function prependAction(action: Movement['run'], movement: Movement): Movement {
  return {
    ...movement,
    run(controller) {
      action(controller);
      movement.run(controller);
    },
  };
}

/** Only a stitch's first turn of the hook is a step of its own. */
function addCatch(movement: Movement): Movement {
  return prependAction(controller => controller.catchYarn(), movement);
}

function getFirstCatch(subject: Subject): Movement[] {
  return [
    createYarnOver('yarnOver', subject),
    {stepId: 'turnHook', subject, run: controller => controller.catchYarn()},
  ];
}

const PULL_UP: Movement = {stepId: 'pullUpLoop', subject: 'hole', run: controller => controller.pullUpLoop()};

const YARN_OVER_FIRST: Movement = {
  stepId: 'yarnOverFirst',
  subject: 'yarnOver',
  run(controller) {
    controller.wrapYarn();
    controller.keepWrap();
  },
};

export function getPullUp(strands: RestingSection[], direction?: Direction): Movement[] {
  return [createInsertion('insertHook', strands, direction), ...getFirstCatch('behindWork'), PULL_UP];
}

function getFinish(loopCount: number): Movement[] {
  return [
    createYarnOver('yarnOverToFinish', 'yarnOver'),
    addCatch(createDrawThrough('finishStitch', loopCount)),
  ];
}

export function getChainMovements(): Movement[] {
  const [yarnOver, turnHook] = getFirstCatch('yarnOver');
  return [
    prependAction(controller => controller.colors.markOldestLoop(), yarnOver),
    turnHook,
    createDrawThrough('finishStitch', 1),
  ];
}

export function getSlipStitchMovements(strands: RestingSection[]): Movement[] {
  return [
    createInsertion('insertHook', strands),
    ...getFirstCatch('behindWork'),
    prependAction(
      controller => controller.colors.markOldestLoop(),
      createDrawThrough('finishStitch', 1, 'hole'),
    ),
  ];
}

export function getSingleCrochetMovements(strands: RestingSection[], direction?: Direction): Movement[] {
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
