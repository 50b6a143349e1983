import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '@components/common/AppText';
import {Card} from '@components/common/Card';

export function NotesCard({notes, onPress}: {notes: string; onPress: () => void}): ReactElement {
  const {t} = useTranslation('projects');
  const hasNotes = notes.trim() !== '';
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      <Card className="gap-1 px-3.5 py-3">
        <AppText variant="caption" weight="semibold" color="accent">
          {t('notes.label')}
        </AppText>
        <AppText color={hasNotes ? 'foreground' : 'muted'} isUserText={hasNotes} numberOfLines={12}>
          {hasNotes ? notes : t('notes.placeholder')}
        </AppText>
      </Card>
    </Pressable>
  );
}
