import {SAMPLE_PATTERNS} from '../../../dev/samples/patterns';
import type {BrowserApp} from '../../browser/openApp';
import type {Scene} from '../scene';

const {lace, invalid, largest} = SAMPLE_PATTERNS;
const records = {
  patterns: Object.fromEntries(Object.values(SAMPLE_PATTERNS).map(pattern => [pattern.id, pattern])),
};

const VINE_ROWS = `Row 1: k3, *yo, k2, ssk, k2tog, k2, yo, k1; rep from * to last st, k1
Row 2 and all even rows: purl
Row 3: k2, *yo, k2, ssk, k2tog, k2, yo, k1; rep from * to last 2 sts, k2
Rows 5-12: repeat rows 1-4`;

async function openNewPattern(app: BrowserApp): Promise<void> {
  await app.openTab('Patterns');
  await app.pressButton(app.t('patterns:new'));
  // Focusing a field while the sheet slides in would make the browser scroll the sheet's container.
  await (await app.page.getByTestId('sheet').elementHandle())?.waitForElementState('stable');
}

async function openListMenu(app: BrowserApp): Promise<void> {
  await app.openTab('Patterns');
  await app.pressButton(app.t('optionsFor', {name: lace.name}));
}

async function previewText(app: BrowserApp, text: string): Promise<void> {
  await app.navigate('PastePattern');
  await app.page.getByRole('textbox', {name: app.t('paste:field')}).fill(text);
  await app.pressButton(app.t('paste:preview'));
}

export const scenes: Scene[] = [
  {name: 'empty', arrange: app => app.openTab('Patterns')},
  {name: 'list', records, arrange: app => app.openTab('Patterns')},
  {name: 'menu', records, arrange: openListMenu},
  {
    name: 'delete',
    records,
    async arrange(app) {
      await openListMenu(app);
      await app.pressButton(app.t('common:delete'));
    },
  },
  {name: 'new', arrange: openNewPattern},
  {
    name: 'new-invalid',
    async arrange(app) {
      await openNewPattern(app);
      await app.page.getByRole('textbox', {name: app.t('patterns:width'), exact: true}).fill('99');
      await app.pressButton(app.t('common:create'));
    },
  },
  {
    name: 'editor',
    records,
    extraSizes: ['landscape', 'tablet'],
    arrange: app => app.navigate('ChartEditor', {patternId: lace.id}),
  },
  {name: 'editor-errors', records, arrange: app => app.navigate('ChartEditor', {patternId: invalid.id})},
  {name: 'editor-largest', records, arrange: app => app.navigate('ChartEditor', {patternId: largest.id})},
  {
    name: 'editor-selection',
    records,
    extraSizes: ['landscape'],
    async arrange(app) {
      await app.navigate('ChartEditor', {patternId: largest.id});
      for (let count = 0; count < 3; count++) await app.pressButton(app.t('editor:zoomIn'));
      await app.page.getByRole('radio', {name: app.t('editor:tools.select')}).click();
      await app.page.mouse.move(100, 160);
      await app.page.mouse.down();
      await app.page.mouse.move(220, 280, {steps: 3});
      await app.page.mouse.up();
    },
  },
  {name: 'instructions', records, arrange: app => app.navigate('Instructions', {patternId: lace.id})},
  {
    name: 'instructions-current',
    records,
    arrange: app => app.navigate('Instructions', {patternId: largest.id, rowIndex: 40}),
  },
  {
    name: 'instructions-errors',
    records,
    arrange: app => app.navigate('Instructions', {patternId: invalid.id}),
  },
  {name: 'paste', arrange: app => app.navigate('PastePattern')},
  {name: 'paste-cast-on', arrange: app => previewText(app, VINE_ROWS)},
  {name: 'paste-problem', arrange: app => previewText(app, 'Row 1 (WS): p8\nRow 2: (yo, ssk) x4')},
  {name: 'paste-preview', arrange: app => previewText(app, `Vine lace\nCast on 22\n${VINE_ROWS}`)},
];
