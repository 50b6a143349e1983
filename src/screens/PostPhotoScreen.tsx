import Globe from 'lucide-react-native/icons/globe';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {Screen} from '@components/common/Screen';
import {ScrollContent} from '@components/common/ScrollContent';
import {TextField} from '@components/common/TextField';
import {FormMessage} from '@components/gallery/FormMessage';
import {NicknameField} from '@components/gallery/NicknameField';
import {PermissionNotice} from '@components/gallery/PermissionNotice';
import {PhotoField} from '@components/gallery/PhotoField';
import {PostFooter} from '@components/gallery/PostFooter';
import {RulesAgreement} from '@components/gallery/RulesAgreement';
import {useLessonTitle} from '@components/learn/useLessonTitle';
import type {FormSection} from '@hooks/gallery/usePostFields';
import {usePostPhoto} from '@hooks/gallery/usePostPhoto';
import type {RootScreenProps} from '@navigation/types';
import {MAX_CAPTION_LENGTH} from '@services/gallery/limits';

export function PostPhotoScreen({route}: RootScreenProps<'PostPhoto'>): ReactElement {
  const {t} = useTranslation(['gallery', 'common']);
  const getTitle = useLessonTitle();
  const {lessonId} = route.params;
  const scrollRef = useRef<ScrollView>(null);
  const textOffsetRef = useRef(0);
  const {selection, fields, isUploading, ...form} = usePostPhoto(lessonId, revealSection);

  function revealSection(section: FormSection): void {
    // The next frame's layout includes the field's error.
    requestAnimationFrame(() => {
      if (section === 'text') scrollRef.current?.scrollTo({y: textOffsetRef.current});
      else scrollRef.current?.scrollToEnd();
    });
  }

  return (
    <Screen title={t('share')} subtitle={getTitle(lessonId)} footer={<PostFooter {...form.footer} />}>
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
        <View
          className="-mt-4 gap-4 pt-4"
          onLayout={event => (textOffsetRef.current = event.nativeEvent.layout.y)}>
          <TextField
            {...fields.caption}
            label={t('post.caption')}
            placeholder={t('post.captionPlaceholder')}
            lengthLimit={MAX_CAPTION_LENGTH}
            multiline
            editable={!isUploading}
            style={{minHeight: 88}}
          />
          <NicknameField {...fields.nickname} editable={!isUploading} />
        </View>
        <FormMessage icon={Globe} color="muted" message={t('post.notice')} />
        {fields.rules && <RulesAgreement {...fields.rules} disabled={isUploading} />}
      </ScrollContent>
      <ConfirmDialog
        {...form.discardDialog}
        title={t('discard.title')}
        confirmLabel={t('common:discard')}
        isDestructive
      />
    </Screen>
  );
}
