import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../common/RowGroup';
import {StatementRow} from '../settings/StatementRow';
import {POLICY_STATEMENTS, type PolicyTopic} from './policyTopics';

/** `children` are further rows below the statements. */
export function PolicyStatements({
  topic,
  children,
}: {
  topic: PolicyTopic;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation('gallery');
  return (
    <RowGroup>
      {POLICY_STATEMENTS[topic].map(({key, icon}) => (
        <StatementRow key={key} icon={icon} title={t(`${key}.title`)} text={t(`${key}.text`)} />
      ))}
      {children}
    </RowGroup>
  );
}
