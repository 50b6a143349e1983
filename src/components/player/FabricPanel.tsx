import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollContent} from '@components/common/ScrollContent';
import {SegmentedControl} from '@components/common/SegmentedControl';
import {YarnLookPicker} from '@components/looks/YarnLookPicker';
import type {YarnLook} from '@constants/looks';
import type {YarnColorName} from '@styles/sceneColors';
import {YarnColorPicker} from './YarnColorPicker';

const SIDES = ['rightSide', 'wrongSide'] as const;

export interface FabricPanelProps {
  isRightSide: boolean;
  yarnLook: YarnLook;
  colorName: YarnColorName;
  onSideChange: (isRightSide: boolean) => void;
  onYarnLookChange: (look: YarnLook) => void;
  onColorChange: (name: YarnColorName) => void;
}

export function FabricPanel({
  isRightSide,
  yarnLook,
  colorName,
  onSideChange,
  onYarnLookChange,
  onColorChange,
}: FabricPanelProps): ReactElement {
  const {t} = useTranslation('player');
  return (
    <ScrollContent alwaysBounceVertical={false} className="max-w-md gap-2 py-3">
      <SegmentedControl
        label={t('fabric.side')}
        options={SIDES.map(value => ({value, label: t(value)}))}
        value={isRightSide ? 'rightSide' : 'wrongSide'}
        onChange={side => onSideChange(side === 'rightSide')}
      />
      <YarnLookPicker value={yarnLook} onChange={onYarnLookChange} />
      <YarnColorPicker value={colorName} onChange={onColorChange} />
    </ScrollContent>
  );
}
