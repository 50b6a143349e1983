import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useToast} from '@components/common/ToastProvider';
import {useAnnouncement} from '@components/common/useAnnouncement';
import type {PostFooterProps} from '@components/gallery/PostFooter';
import type {LessonId} from '@lessons/lessonIds';
import type {RootNavigation} from '@navigation/types';
import {getGalleryFailure} from '@services/gallery/GalleryError';
import {useAppDispatch} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {useDiscardDialog, type DiscardDialogProps} from '../useDiscardDialog';
import {useGalleryConnection} from './useGalleryConnection';
import {usePhotoSelection, type PhotoSelection} from './usePhotoSelection';
import {usePostFields, type FormSection, type PostFieldsModel} from './usePostFields';
import {usePostUpload} from './usePostUpload';

interface PostPhotoModel {
  selection: PhotoSelection;
  fields: PostFieldsModel;
  isUploading: boolean;
  footer: PostFooterProps;
  discardDialog: DiscardDialogProps & {message: string};
}

/** `revealSection` is called with the section of a submitted field that is invalid. */
export function usePostPhoto(
  lessonId: LessonId,
  revealSection: (section: FormSection) => void,
): PostPhotoModel {
  const {t} = useTranslation('gallery');
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {describeError} = useGalleryConnection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {discardDialog, confirmAction} = useDiscardDialog();
  const selection = usePhotoSelection(setErrorMessage);
  const fields = usePostFields();
  const {progress, createdPost, uncertainty, uploadPost, withdrawPost} = usePostUpload();

  const isUploading = progress !== null;
  const hasDraft = selection.photo !== null || fields.caption.value.trim() !== '';
  usePreventRemove(hasDraft && createdPost === null, ({data}) => confirmAction(data.action));

  // An upload that succeeds behind the discard dialog waits for the user's choice.
  useEffect(() => {
    if (createdPost === null || discardDialog.isVisible) return;
    dispatch(settingsChanged({nickname: createdPost.nickname, communityRulesAccepted: true}));
    showToast(t('post.done'));
    navigation.popTo('Gallery', {lessonId, createdPostId: createdPost.id});
  }, [createdPost, discardDialog.isVisible, dispatch, lessonId, navigation, showToast, t]);

  useAnnouncement(errorMessage);

  async function submitPost(): Promise<void> {
    Keyboard.dismiss();
    if (selection.photo === null) return setErrorMessage(t('post.photoRequired'));
    setErrorMessage(null);
    const invalidSection = fields.validateFields();
    if (invalidSection !== null) return revealSection(invalidSection);
    const text = {nickname: fields.nickname.value, caption: fields.caption.value};
    try {
      await uploadPost({...text, lessonId, image: selection.photo.file});
    } catch (error) {
      if (fields.showRejection(error)) return revealSection('text');
      setErrorMessage(getGalleryFailure(error).kind === 'offline' ? t('post.offline') : describeError(error));
    }
  }

  return {
    selection,
    fields,
    isUploading,
    footer: {
      progress,
      errorMessage,
      note: uncertainty === null || isUploading ? null : t(`post.${uncertainty}`),
      disabled: selection.isPicking,
      onSubmit: submitPost,
      onCancel: withdrawPost,
    },
    discardDialog: {
      ...discardDialog,
      message: t(isUploading || uncertainty !== null ? 'discard.sentMessage' : 'discard.message'),
      onConfirm() {
        withdrawPost();
        discardDialog.onConfirm();
      },
    },
  };
}
