import type {GaugeChoice} from '@components/fabric/types';
import type {Craft, PatternModel} from '@pattern/model';
import {findYarnWeight, USUAL_STITCH_COUNTS} from '@pattern/yarnWeights';
import type {FabricViewOptions} from '@storage/fabricViewsCollection';

/** Takes `chosenGauge`, else the pattern's gauge, else that of the yarn weight that it names, else DK's. */
export function resolveGauge(
  model: PatternModel,
  craft: Craft,
  chosenGauge: FabricViewOptions['gauge'],
): GaugeChoice {
  if (typeof chosenGauge === 'object') return {...chosenGauge, source: 'user'};
  if (!chosenGauge && model.gauge) return {...model.gauge, source: 'pattern'};
  const weight = chosenGauge ?? findYarnWeight(model.details.yarn ?? '') ?? 'dk';
  return {stitchCount: USUAL_STITCH_COUNTS[craft][weight], source: weight};
}
