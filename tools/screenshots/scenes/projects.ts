import {addHistoryEntry} from '@storage/historyText';
import {createLink} from '@store/projects/linking';
import {
  createLinkedProject,
  createProjectPattern,
  createSampleProject,
  indexById,
  SAMPLE_TIME,
  type SampleProjectFields,
} from '../../../dev/samples/projects';
import {createWrittenPattern, type SampleName} from '../../../dev/samples/writtenPatterns';
import type {BrowserApp} from '../../browser/openApp';
import type {Scene} from '../scene';

const pattern = createProjectPattern(1);
const oddPattern = createProjectPattern(2, {
  name: 'Eyelet edging',
  chartText: '.o/.o/.o/.\n..........\n----------',
});
const patterns = indexById([pattern, oddPattern]);
const scarf = {patternId: pattern.id, repeatCount: 25, currentRow: 139};
const sleeve = {name: 'Left sleeve', targetRow: 96, currentRow: 24};

const equippedScarf: SampleProjectFields = {
  ...scarf,
  hasTimer: true,
  elapsedMs: 15_127_000,
  hasStitchCounter: true,
  stitchCount: 13,
  notes: '5 mm needles, three balls of aran.\nSlip the first stitch of every row.',
  reminders: [
    {message: 'Change colour', startRow: 19, interval: 24, endRow: 187},
    {message: 'Bind off loosely', startRow: 200, interval: null, endRow: null},
  ],
  historyText: [135, 136, 137, 138].reduce(
    (text, currentRow) =>
      addHistoryEntry(text, {
        kind: 'up',
        changedAt: SAMPLE_TIME + currentRow * 97_000,
        previous: {currentRow, stitchCount: 0, isRowFinished: false},
      }),
    '',
  ),
};

const listRecords = {
  patterns,
  projects: indexById([
    createSampleProject(1, scarf),
    createSampleProject(2, sleeve),
    createSampleProject(3, {name: 'Temperature blanket for the whole of the year', currentRow: 412}),
    createSampleProject(4, {
      name: 'Dishcloth',
      patternId: pattern.id,
      repeatCount: 6,
      currentRow: 48,
      isRowFinished: true,
      finishedAt: SAMPLE_TIME,
    }),
    createSampleProject(5, {name: 'Second sock'}),
  ]),
};

/** In a short window or at a large text size, the panels are in the header's menu. */
async function revealPanelButtons(app: BrowserApp): Promise<void> {
  const button = app.page.getByRole('button', {name: app.t('projects:panels.tools')});
  await app.page.getByRole('slider').waitFor();
  if ((await button.count()) === 0) await app.pressButton(app.t('more'));
  await button.waitFor();
}

async function pressButtons(app: BrowserApp, labelKeys: string[]): Promise<void> {
  for (const key of labelKeys) {
    if (key.startsWith('projects:panels.')) await revealPanelButtons(app);
    await app.pressButton(app.t(key, {name: 'Winter scarf'}));
  }
}

function createListScene(name: string, records: Scene['records'], ...labelKeys: string[]): Scene {
  return {name, records, arrange: app => app.openTab('Projects').then(() => pressButtons(app, labelKeys))};
}

function createCounterScene(name: string, fields: SampleProjectFields, ...labelKeys: string[]): Scene {
  const project = createSampleProject(1, fields);
  return {
    name,
    records: {patterns, projects: indexById([project])},
    arrange: app =>
      app.navigate('ProjectDetail', {projectId: project.id}).then(() => pressButtons(app, labelKeys)),
  };
}

function createWrittenScene(
  name: string,
  sampleName: SampleName,
  fields: SampleProjectFields,
  ...labelKeys: string[]
): Scene {
  const writtenPattern = createWrittenPattern(sampleName);
  const records = {
    patterns: indexById([writtenPattern]),
    projects: indexById([createLinkedProject(1, writtenPattern, fields)]),
  };
  return {...createCounterScene(name, {}, ...labelKeys), records};
}

const lostScarf = {
  ...scarf,
  link: createLink({
    lostRow: {
      number: 11,
      text: '[k5, p3] twice, k5',
      sectionName: null,
      passIndex: 0,
      repeatIndex: 0,
      partRowCount: 12,
    },
  }),
};

export const scenes: Scene[] = [
  createListScene('empty', {}),
  createListScene('new', {}, 'startProject', 'create'),
  createListScene('list', listRecords),
  createListScene('sort', listRecords, 'projects:sort.title'),
  createListScene('options', listRecords, 'optionsFor'),
  createListScene('delete', listRecords, 'optionsFor', 'delete'),
  ...[
    createCounterScene('counter-pattern', scarf),
    createCounterScene('counter-tools', equippedScarf),
    createWrittenScene('follow-chart', 'hat', {currentRow: 17, stitchCount: 20, isFollowing: true}),
    createCounterScene('counter-maximum', {currentRow: 9999}),
  ].map((scene): Scene => ({...scene, extraSizes: ['landscape', 'tablet', 'split']})),
  createCounterScene('counter-start', {}),
  createCounterScene('counter-target', sleeve),
  createCounterScene('counter-complete', {...scarf, currentRow: 200}, 'projects:row.increment'),
  createCounterScene('counter-lost', lostScarf),
  createCounterScene('counter-extra', {
    ...sleeve,
    extraCounters: [
      {name: 'Cable', startRow: 1, period: 8},
      {name: 'Increase', startRow: 11, period: 6},
    ],
  }),
  createWrittenScene('counter-open-repeat', 'cables', {currentRow: 23}),
  createWrittenScene('counter-parts', 'bear', {currentRow: 12}),
  createWrittenScene('counter-part-complete', 'bear', {currentRow: 14}, 'projects:round.increment'),
  createWrittenScene('follow-text', 'bear', {currentRow: 12, isFollowing: true}),
  createWrittenScene('dialog-repeat-end', 'cables', {currentRow: 25}, 'projects:repeat.finish'),
  createWrittenScene('panel-parts', 'bear', {currentRow: 12}, 'projects:parts.title'),
  createWrittenScene('panel-details', 'hat', {}, 'more', 'projects:details.title'),
  createCounterScene('dialog-pattern-row', lostScarf, 'projects:lost.choose'),
  createCounterScene('dialog-reset', sleeve, 'projects:counter.reset'),
  createCounterScene('dialog-row', sleeve, 'projects:row.goTo'),
  createCounterScene('dialog-reminder', sleeve, 'projects:panels.reminders', 'projects:reminders.add'),
  createCounterScene('panel-menu', scarf, 'more'),
  createCounterScene('panel-link', sleeve, 'projects:panels.pattern'),
  createCounterScene('panel-unrepeatable', {patternId: oddPattern.id}, 'projects:panels.pattern'),
  ...['pattern', 'notes', 'reminders', 'looks', 'tools'].map(panel =>
    createCounterScene(`panel-${panel}`, equippedScarf, `projects:panels.${panel}`),
  ),
];
