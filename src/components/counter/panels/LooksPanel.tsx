import Shirt from 'lucide-react-native/icons/shirt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '@components/common/PillButton';
import {Section} from '@components/common/Section';
import {Sheet} from '@components/common/Sheet';
import {NeedleLookPicker} from '@components/looks/NeedleLookPicker';
import {YarnLookPicker} from '@components/looks/YarnLookPicker';
import {canViewFabric} from '@store/patternGrids';
import type {PanelProps} from '../types';

interface LooksPanelProps extends PanelProps {
  onViewFabric: () => void;
}

export function LooksPanel({
  isVisible,
  summary: {
    project,
    position: {inPattern},
  },
  onEdit,
  onViewFabric,
  onClose,
}: LooksPanelProps): ReactElement {
  const {t} = useTranslation(['projects', 'looks', 'common']);
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('panels.looks')}>
      <Section title={t('looks:yarn')}>
        <YarnLookPicker value={project.yarnLook} onChange={yarnLook => onEdit({yarnLook})} />
      </Section>
      <Section title={t('looks:needle')}>
        <NeedleLookPicker value={project.needleLook} onChange={needleLook => onEdit({needleLook})} />
      </Section>
      {inPattern && canViewFabric(inPattern.pattern, inPattern.link.partIndex) && (
        <PillButton tone="secondary" icon={Shirt} label={t('common:viewFabric')} onPress={onViewFabric} />
      )}
    </Sheet>
  );
}
