import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {TextField} from '@components/common/TextField';
import {FormMessage} from '@components/gallery/FormMessage';
import {NicknameField} from '@components/gallery/NicknameField';
import {PermissionNotice} from '@components/gallery/PermissionNotice';
import {PhotoField} from '@components/gallery/PhotoField';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import {usePostPhoto} from '@hooks/gallery/usePostPhoto';
import type {RootScreenProps} from '@navigation/types';
import {MAX_CAPTION_LENGTH} from '@services/gallery/limits';

export function PostPhotoScreen({route}: RootScreenProps<'PostPhoto'>): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const getTitle = useLessonTitle();
  const {lessonId} = route.params;
  const scrollRef = useRef<ScrollView>(null);
  const {selection, isUploading, ...form} = usePostPhoto(lessonId, () => scrollRef.current?.scrollToEnd());

  const footer = (
    <>
      {form.errorMessage !== null && (
        <FormMessage icon={CircleAlert} color="error" message={form.errorMessage} />
      )}
      <PillButton
        label={t(isUploading ? 'post.submitting' : 'post.submit')}
        isBusy={isUploading}
        disabled={selection.isPicking}
        onPress={form.submitPost}
      />
    </>
  );

  return (
    <Screen title={t('share')} subtitle={getTitle(lessonId)} footer={footer}>
      <ScrollContent ref={scrollRef}>
        <PermissionNotice
          deniedSources={selection.deniedSources}
          onOpenSettings={selection.openSystemSettings}
        />
        <PhotoField
          photoUri={selection.photo?.uri}
          isPicking={selection.isPicking}
          disabled={selection.isPicking || isUploading}
          onPick={selection.pickPhoto}
        />
        <TextField
          {...form.captionField}
          label={t('post.caption')}
          placeholder={t('post.captionPlaceholder')}
          lengthLimit={MAX_CAPTION_LENGTH}
          multiline
          editable={!isUploading}
          style={{minHeight: 88}}
        />
        <NicknameField {...form.nicknameField} editable={!isUploading} />
        <FormMessage icon={Globe} color="muted" message={t('post.notice')} />
      </ScrollContent>
      <ConfirmDialog
        {...form.discardDialog}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:discard')}
        isDestructive
      />
    </Screen>
  );
}
