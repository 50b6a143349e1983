import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '@components/common/SegmentedControl';
import {YarnLookPicker} from '@components/looks/YarnLookPicker';
import type {YarnLook} from '@constants/looks';
import {YarnColorPicker} from './YarnColorPicker';

const SIDES = ['rightSide', 'wrongSide'] as const;

export interface FabricPanelProps {
  isRightSide: boolean;
  yarnLook: YarnLook;
  yarnColor: string;
  onSideChange: (isRightSide: boolean) => void;
  onYarnLookChange: (look: YarnLook) => void;
  onColorChange: (color: string) => void;
}

export function FabricPanel({
  isRightSide,
  yarnLook,
  yarnColor,
  onSideChange,
  onYarnLookChange,
  onColorChange,
}: FabricPanelProps): ReactElement {
  const {t} = useTranslation('player');
  return (
    <View className="w-full max-w-md grow justify-evenly gap-2 self-center px-4 py-3">
      <SegmentedControl
        label={t('fabric.side')}
        options={SIDES.map(value => ({value, label: t(value)}))}
        value={isRightSide ? 'rightSide' : 'wrongSide'}
        onChange={side => onSideChange(side === 'rightSide')}
      />
      <YarnLookPicker value={yarnLook} onChange={onYarnLookChange} />
      <YarnColorPicker value={yarnColor} onChange={onColorChange} />
    </View>
  );
}
