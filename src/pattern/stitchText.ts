import type {Language} from '@constants/languages';
import {isCrochetStitchId} from './crochet/registry';
import {getCrochetAbbreviation, getCrochetMeaning} from './crochet/stitchText';
import type {CableId} from './knit/cables';
import {KNIT_STITCHES, type KnitStitchId} from './knit/registry';
import {fillTemplate, NOTATIONS} from './notation';
import type {StitchId} from './stitches';

/** Cables share one template per crossing. Every other stitch has its own strings. */
type NamedStitchId = Exclude<KnitStitchId, CableId>;

/** `hasUkTerms` is the model's field. It changes only the English names of crochet stitches. */
export function getStitchAbbreviation(stitchId: StitchId, language: Language, hasUkTerms = false): string {
  if (isCrochetStitchId(stitchId)) return getCrochetAbbreviation(stitchId, {language, hasUkTerms});
  const {abbreviations, cableAbbreviations} = NOTATIONS[language];
  return getStitchText(stitchId, abbreviations, cableAbbreviations);
}

/** Returns how the stitch is worked, for a key to abbreviations. */
export function getStitchMeaning(stitchId: StitchId, language: Language, hasUkTerms = false): string {
  if (isCrochetStitchId(stitchId)) return getCrochetMeaning(stitchId, {language, hasUkTerms});
  const {meanings, cableMeanings} = NOTATIONS[language];
  return getStitchText(stitchId, meanings, cableMeanings);
}

function getStitchText(
  stitchId: KnitStitchId,
  texts: Record<NamedStitchId, string>,
  cableTemplates: Record<string, string>,
): string {
  const {cable} = KNIT_STITCHES[stitchId];
  return cable
    ? fillTemplate(cableTemplates[cable.crossing], {front: cable.frontCount, back: cable.backCount})
    : texts[stitchId as NamedStitchId];
}
