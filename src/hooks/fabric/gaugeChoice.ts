import type {GaugeChoice} from '@components/fabric/types';
import type {Craft, PatternModel} from '@pattern/model';
import {findYarnWeight, USUAL_STITCH_COUNTS} from '@pattern/yarnWeights';
import type {FabricViewOptions} from '@storage/fabricViewsCollection';

/** Takes the chosen source, else the pattern's gauge, else that of the yarn weight that it names, else DK's. */
export function resolveGauge(
  model: PatternModel,
  craft: Craft,
  {gaugeSource, userGauge}: Pick<FabricViewOptions, 'gaugeSource' | 'userGauge'>,
): GaugeChoice {
  if (gaugeSource === 'user' && userGauge) return {...userGauge, source: 'user'};
  const chosenWeight = gaugeSource === 'user' ? undefined : gaugeSource;
  if (!chosenWeight && model.gauge) return {...model.gauge, source: 'pattern'};
  const weight = chosenWeight ?? findYarnWeight(model.details.yarn ?? '') ?? 'dk';
  return {stitchCount: USUAL_STITCH_COUNTS[craft][weight], source: weight};
}
