import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/common/AppText';
import {RowGroup} from '@components/common/RowGroup';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {ContactRow} from '@components/gallery/ContactRow';
import {PolicyStatements} from '@components/gallery/PolicyStatements';
import {useOperatorContact} from '@hooks/gallery/useOperatorContact';
import type {RootScreenProps} from '@navigation/types';

export function GalleryPolicyScreen({route}: RootScreenProps<'GalleryPolicy'>): ReactElement {
  const {t} = useTranslation('gallery');
  const {topic} = route.params;
  const contact = useOperatorContact();
  return (
    <Screen title={t(`${topic}.title`)}>
      <ScrollContent>
        <AppText color="muted" className="px-1">
          {t(`${topic}.introduction`)}
        </AppText>
        <PolicyStatements topic={topic} />
        {contact && (
          <RowGroup>
            <ContactRow {...contact} />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
