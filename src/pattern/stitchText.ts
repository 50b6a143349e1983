import type {Language} from '@constants/languages';
import type {CableId} from './knit/cables';
import {fillTemplate, NOTATIONS} from './notation';
import {STITCHES, type StitchId} from './stitches';

/** Cables share one template per crossing. Every other stitch has its own strings. */
type NamedStitchId = Exclude<StitchId, CableId>;

export function getStitchAbbreviation(stitchId: StitchId, language: Language): string {
  const {abbreviations, cableAbbreviations} = NOTATIONS[language];
  return getStitchText(stitchId, abbreviations, cableAbbreviations);
}

/** Returns how the stitch is worked, for a key to abbreviations. */
export function getStitchMeaning(stitchId: StitchId, language: Language): string {
  const {meanings, cableMeanings} = NOTATIONS[language];
  return getStitchText(stitchId, meanings, cableMeanings);
}

function getStitchText(
  stitchId: StitchId,
  texts: Record<NamedStitchId, string>,
  cableTemplates: Record<string, string>,
): string {
  const {cable} = STITCHES[stitchId];
  return cable
    ? fillTemplate(cableTemplates[cable.crossing], {front: cable.frontCount, back: cable.backCount})
    : texts[stitchId as NamedStitchId];
}
