import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Section} from '../common/Section';
import {SwitchRow} from '../common/SwitchRow';
import {useAnnouncement} from '../common/useAnnouncement';
import {FormMessage} from './FormMessage';
import {PolicyStatements} from './PolicyStatements';

export interface RulesAgreementProps {
  isAccepted: boolean;
  error: string | null;
  disabled: boolean;
  onChange: (isAccepted: boolean) => void;
}

export function RulesAgreement({isAccepted, error, disabled, onChange}: RulesAgreementProps): ReactElement {
  const {t} = useTranslation('gallery');
  useAnnouncement(error);
  return (
    <Section title={t('rules.title')}>
      <PolicyStatements topic="rules">
        <SwitchRow label={t('rules.accept')} value={isAccepted} disabled={disabled} onChange={onChange} />
      </PolicyStatements>
      {error !== null && <FormMessage icon={CircleAlert} color="error" message={error} />}
    </Section>
  );
}
