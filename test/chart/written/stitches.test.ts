import {parseProblems, parseRowTexts} from './support';

const createPattern = row => `Cast on 10\nRow 1 (RS): ${row}\nRow 2: purl`;
const RIB = 'k2, p2, k2, p2, k2';
const SEED = 'k1, p1, k1, p1, k1, p1, k1, p1, k1, p1';

test.each([
  ['*k2, p2; rep from * to last 2 sts, k2', RIB],
  ['*K2, P2, repeat from * across, end k2.', RIB],
  ['[k2, p2] twice, knit to end', RIB],
  ['(k2, p2) ×2, k2 (10 sts)', RIB],
  ['*k2, p2*, repeat between the * until you have 2 stitches left, k2', RIB],
  ['*k2, p2; repeat from * to last 2: k2', RIB],
  ['K2P2K2P2K2', RIB],
  ['K.2, P.2, K.2, P.2, K.2.', RIB],
  ['knit two, purl two, knit 2, purl 2, knit the last 2 stitches', RIB],
  ['k2, p2, k2,\np2,\nk2', RIB],
  ['k2, p2, k2, p2\nk2', RIB],
  ['(k1, p1) 5 times', SEED],
  ['*k1, p1*', SEED],
  ['*k1, p1*, repeat from * to * across', SEED],
  ['*k1, p1; rep\nfrom * to\nend', SEED],
  ['*k1, p1; rep from * 4 more times', SEED],
  ['*k1, p1; rep from * 4 times', SEED],
  ['*k1, p1; rep from * 5 times', SEED],
  ['k1, p1; repeat to end', SEED],
  ['k1, *p1, k4; rep from *, ending last rep k3', 'k1, p1, k4, p1, k3'],
  ['k2, p to last 2 sts, k2', 'k2, p6, k2'],
  ['K.', 'k10'],
  ['Knit all stitches, turn.', 'k10'],
  ['k5, pm, k5 [10]', 'k10'],
  ['k, yfwd, K 2 tog, k7', 'k1, yo, k2tog, k7'],
  ['yo, skp, yo, sl1, k1, psso, k6', 'yo, ssk, yo, ssk, k6'],
  ['yo, Sl 1–K2tog–PSSO, yo, k7', 'yo, sk2p, yo, k7'],
  ['s2kp, yo twice, k7 — 10 sts', 'cdd, yo twice, k7'],
  ['sl 2 tog knitwise, k1, p2sso, k7', 'cdd, k7'],
  ['k2tog x3, k4', '[k2tog] 3 times, k4'],
  ['k1, p1 across', SEED],
  ['k1, p1, repeat', SEED],
  ['k1, p1, and repeat until you reach the end of the row', SEED],
  ['*k1, p1 to end', SEED],
  ['[k1, p1]', SEED],
  ['(k1, p1). Repeat between the brackets across.', SEED],
  ['*k1, p1* Repeat the stitches between the two asterisks to the end', SEED],
  ['k2, p2 to last 2 sts, k2', RIB],
  ['k2, p2, rep to last 2 sts, k2', RIB],
  ['*k2, p2 to last 2 sts, k2', RIB],
  ['*k2, p2*, until 2 sts before the end, k2', RIB],
  ['*k2, p2; rep from * across until there are two sts left in row, k2', RIB],
  ['k2, repeat: (p2, k2)', RIB],
  ['2 k, 2 p, 2k, 2p, make two knit stitches', RIB],
  ['Knit the first stitch. Purl to the last stitch. Knit the last stitch.', 'k1, p8, k1'],
  ['Knit plain', 'k10'],
  ['k1 (selvedge), p8, k1 (edge st)', 'k1, p8, k1'],
  ['w.r.n., sl. 1, k. 1, p.s.s.o., Y O, k. 2 tog., k6', 'yo, ssk, yo, k2tog, k6'],
  ['k2, yo (yarn over), k2tog (knit two together), knit to end', 'k2, yo, k2tog, k6'],
  ['k2, yfwd, yrn, p2tog, k6', 'k2, yo, p2tog, k6'],
  ['k2, yfwd, yrn, k2tog, k6', 'k2, yo twice, k2tog, k6'],
  ['k4, (k1, p1) into the double yo, k4', 'k5, p1, k4'],
  ['k1, *k2, sk2p; rep from *, end last rep ssk', 'k3, sk2p, k2, ssk'],
])('reads %j', (row, expected) => {
  expect(parseRowTexts(createPattern(row))[0]).toBe(expected);
});

test.each([
  ['k1, KFB, k8', 'unsupportedStitch', 'KFB'],
  ['k1 tbl, k9', 'unsupportedStitch', 'k1 tbl'],
  ['k3tog, yo, yo, k7', 'unsupportedStitch', 'k3tog'],
  ['sl1, k9', 'unsupportedStitch', 'sl1'],
  ['k10,\nm1L', 'unsupportedStitch', 'm1L'],
  ['k5, turn, p5', 'unsupportedStitch', 'turn'],
  ['ssp, k8', 'unsupportedOnRightSide', 'ssp'],
  ['k2, *p2, k2', 'unclosedRepeat', '*p2, k2'],
  ['k1, (yo, k2tog, k7', 'unclosedRepeat', '(yo, k2tog, k7'],
  ['k2, yo, k2tog across', 'ambiguousRepeat', 'yo, k2tog across'],
  ['k2, k2tog across', 'ambiguousRepeat', 'k2, k2tog across'],
  ['k9, (k1, p1) in last st', 'unsupportedStitch', '(k1, p1) in last st'],
  ['k10 (through the back loop)', 'unsupportedStitch', 'through the back loop'],
  ['K8. (M1. K1) twice', 'unsupportedStitch', 'M1'],
  ['kfb, k8, kfb', 'unsupportedStitch', 'kfb'],
  ['*k1, p1; rep from * 2 times, k to end', 'ambiguousRepeat', '*k1, p1; rep from * 2 times'],
  ['*k1, p2; rep from * to end', 'repeatMismatch', '*k1, p2; rep from * to end'],
  ['k9', 'countMismatch', 'Row 1 (RS): k9'],
  ['k10 (11 sts)', 'statedCountMismatch', 'Row 1 (RS): k10 (11 sts)'],
  ['k999999999', 'tooWide', 'Row 1 (RS): k999999999'],
])('rejects %j, naming the row and the words', (row, kind, words) => {
  expect(parseProblems(createPattern(row))).toMatchObject([{kind, words, rowNumber: 1}]);
});

test('reports every unsupported stitch at once', () => {
  expect(parseProblems('Row 1: kfb, k3\nRow 2: C4F, p1').map(({words}) => words)).toEqual(['kfb', 'C4F']);
});
