import {configure, fireEvent, screen} from '@testing-library/react-native';
import {parseChartText} from '@chart/chartText';
import * as instructionItemModule from '@components/chart/InstructionItem';
import {readPattern} from '@pattern/written/readPattern';
import {patternChartChanged, writtenPatternSaved} from '@store/patternsSlice';
import {createProjectPattern, indexById} from '../../dev/samples/projects';
import {SAMPLE_TEXTS} from '../../dev/samples/writtenPatterns';
import {createStockinetteText, PATTERN_ID, SCARF_TEXT} from '../support/projects';
import {press} from '../support/renderApp';
import {getCounter, getProject, renderCounter} from '../support/renderCounter';

// The test renderer hides a panel's dialogs, which on a phone are separate windows.
configure({defaultIncludeHiddenElements: true});

test("a round shows the author's words and its stitch count, and no side", async () => {
  await renderCounter({text: SAMPLE_TEXTS.hat, currentRow: 29});
  expect(screen.getByTestId('current-row')).toHaveTextContent(
    /Round 2954 sts\*k8, k2tog; rep from \* to end/,
  );
  expect(screen.queryByText(/Right side|Wrong side/)).toBeNull();
});

test('"Finish repeating" replaces the condition with the number of rows that remain', async () => {
  await renderCounter({text: SCARF_TEXT, currentRow: 13});
  expect(screen.getByText('Repeat until 20 cm')).toBeOnTheScreen();
  await press('Finish repeating');
  expect(screen.getByText('The repeat ends after this and 1 more')).toBeOnTheScreen();
});

test("a qualified length keeps the author's words", async () => {
  await renderCounter({text: SCARF_TEXT.replace('20 cm', '20 cm from the border'), currentRow: 13});
  expect(screen.getByText(/20 cm from the border/)).toBeOnTheScreen();
});

test('a repeat can end with the row that was just finished', async () => {
  await renderCounter({text: SCARF_TEXT, currentRow: 15});
  await press('Finish repeating');
  await press('No, stop repeating now');
  expect(screen.getByText('Row 15 of 18')).toBeOnTheScreen();
});

test.each([
  ['inc', 3, 'crochet-increase'],
  ['dec', 12, 'crochet-decrease'],
])('"%s" opens its lesson', async (term, currentRow, lessonId) => {
  const app = await renderCounter({text: SAMPLE_TEXTS.bear, currentRow});
  await press(term);
  expect(app.navigationRef.getCurrentRoute().params).toEqual({source: {lessonId}});
});

test('a stitch without a lesson shows its meaning', async () => {
  await renderCounter({text: 'Cast on 8\nRow 1: k4, drop next st, k3', currentRow: 1});
  await press('drop');
  expect(screen.getByText('drop 1 loop off the needle')).toBeOnTheScreen();
});

test("the pattern's own abbreviation shows the author's definition", async () => {
  const text =
    'Cable\nAbbreviations\nC4F: slip 2 sts to cable needle and hold in front, k2, k2 from cable needle.\n\nCast on 8\nRow 1: k2, C4F, k2';
  await renderCounter({text, currentRow: 1});
  await press('C4F');
  expect(screen.getByTestId('dialog')).toHaveTextContent(/slip 2 sts to cable needle/);
});

test('the header names the chosen size', async () => {
  const text = SAMPLE_TEXTS.sizes;
  const answers = {[readPattern(text).questions[0].id]: '1'};
  const app = await renderCounter({text});
  await app.dispatch(
    writtenPatternSaved({id: PATTERN_ID, name: 'Cuff'}, {text, answers}, readPattern(text, answers)),
  );
  expect(screen.getByText('Size: M')).toBeOnTheScreen();
});

test('text without stitches offers no 3D', async () => {
  await renderCounter({text: SAMPLE_TEXTS.notes, currentRow: 2});
  expect(screen.queryByText('Watch this row')).toBeNull();
});

test.each([
  ['Start it here', 'Row 50 of 57'],
  ['It began on row 1', 'Pattern complete'],
])('linking at row 50 and choosing "%s" shows "%s"', async (label, expectedText) => {
  await renderCounter({currentRow: 50}, {patterns: indexById([createProjectPattern(1)])});
  await press('Pattern');
  await press(/Basketweave/, 'radio');
  await press(label);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('after its row is removed, the project continues on the chosen row with the same count', async () => {
  const app = await renderCounter({chartText: createStockinetteText(10), currentRow: 9});
  await app.dispatch(patternChartChanged(PATTERN_ID, parseChartText(createStockinetteText(4))));
  expect(screen.getByRole('alert')).toHaveTextContent(/Row 9: k4$/);
  await press('Choose where to continue');
  await press(/Row 3/, 'radio');
  await press('Continue');
  expect(screen.getByText('Row 3 (RS)')).toBeOnTheScreen();
  expect(getCounter()).toHaveTextContent('9');
});

test.each([
  ['ChartEditor', {chartText: createStockinetteText(4)}],
  ['PastePattern', {text: SCARF_TEXT}],
])('"Edit pattern" opens %s', async (expectedName, fields) => {
  const app = await renderCounter(fields);
  await press('Pattern');
  await press('Edit pattern');
  expect(app.navigationRef.getCurrentRoute()).toMatchObject({
    name: expectedName,
    params: {patternId: PATTERN_ID},
  });
});

describe('the follow view', () => {
  const RIB = {chartText: '..--..\n..--..', currentRow: 1, isFollowing: true};

  test('marks the row that the count reaches', async () => {
    await renderCounter({text: SCARF_TEXT, currentRow: 8, followFormat: 'text'});
    await press('Follow the pattern');
    await press('Next row');
    const [markedRow] = screen.UNSAFE_getAllByProps({isHighlighted: true});
    expect(markedRow.props.row.stitchText).toBe('k2, p8, k2');
  });

  test('renders only the two rows that a count changes', async () => {
    const renderSpy = jest.spyOn(instructionItemModule, 'InstructionItem');
    await renderCounter({text: SCARF_TEXT, currentRow: 6, isFollowing: true, followFormat: 'text'});
    renderSpy.mockClear();
    await press('Next row');
    expect(renderSpy.mock.calls.map(([props]) => props.instruction.label)).toEqual([
      'Row 6 (WS)',
      'Row 7 (RS)',
    ]);
  });

  test('opens the Player at the marked stitches', async () => {
    const app = await renderCounter(RIB);
    await press('Next stitches');
    await press('Next stitches');
    await press('Previous stitches');
    await press('Watch');
    expect(app.navigationRef.getCurrentRoute().params).toMatchObject({rowIndex: 0, stitchIndex: 2});
  });

  test('stores its zoom', async () => {
    const app = await renderCounter({...RIB, chartText: createStockinetteText(80), followCellSize: 20});
    fireEvent(screen.getByRole('img', {name: /^Chart, 4 stitches/}), 'layout', {
      nativeEvent: {layout: {width: 390, height: 400}},
    });
    await press('Zoom in');
    expect(getProject(await app.relaunch()).followCellSize).toBe(32);
  });
});
