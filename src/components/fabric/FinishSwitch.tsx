import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasEyelets} from '@engine/piece/hasEyelets';
import type {Piece} from '@engine/piece/types';
import type {Craft} from '@pattern/model';
import {OverlaySwitch} from './OverlaySwitch';
import type {FabricOptions} from './types';

interface FinishSwitchProps {
  piece: Piece;
  craft: Craft;
  options: FabricOptions;
  isBusy: boolean;
}

/** "Blocked" for knitted lace, "Stuffed" for crochet in the round, and otherwise nothing. */
export function FinishSwitch({piece, craft, options, isBusy}: FinishSwitchProps): ReactElement | null {
  const {t} = useTranslation('fabric');
  const isKnitted = craft === 'knit';
  const isApplicable = useMemo(() => (isKnitted ? hasEyelets(piece) : piece.isCircular), [isKnitted, piece]);
  // An edit may remove the eyelets of a piece that is stored as blocked.
  if (!isApplicable && !(isKnitted && options.isBlocked)) return null;
  const optionName = isKnitted ? 'isBlocked' : 'isStuffed';
  return (
    <OverlaySwitch
      label={t(isKnitted ? 'blocked' : 'stuffed')}
      value={options[optionName]}
      isBusy={isBusy}
      onChange={value => options.changePartOptions({[optionName]: value})}
    />
  );
}
