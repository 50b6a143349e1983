import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useToast} from '@components/common/ToastProvider';
import {useAnnouncement} from '@components/common/useAnnouncement';
import type {NicknameFieldProps} from '@components/gallery/NicknameField';
import type {LessonId} from '@lessons/lessonIds';
import type {RootNavigation} from '@navigation/types';
import {getGalleryFailure} from '@services/gallery/GalleryError';
import {captionSchema, nicknameSchema} from '@services/gallery/schemas';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {settingsChanged} from '@store/settingsSlice';
import {useDiscardDialog, type DiscardDialogProps} from '../useDiscardDialog';
import {useGalleryConnection} from './useGalleryConnection';
import {usePhotoSelection, type PhotoSelection} from './usePhotoSelection';
import {usePostUpload} from './usePostUpload';

interface PostPhotoModel {
  selection: PhotoSelection;
  captionField: {value: string; error: string | null; onChangeText: (text: string) => void};
  nicknameField: Omit<NicknameFieldProps, 'editable'>;
  errorMessage: string | null;
  isUploading: boolean;
  discardDialog: DiscardDialogProps;
  submitPost: () => Promise<void>;
}

/** `revealFields` is called when a submitted text field is invalid. */
export function usePostPhoto(lessonId: LessonId, revealFields: () => void): PostPhotoModel {
  const {t} = useTranslation(['gallery', 'galleryErrors']);
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {describeError} = useGalleryConnection();
  const storedNickname = useAppSelector(state => state.settings.nickname);
  const [nickname, setNickname] = useState(storedNickname ?? '');
  const [caption, setCaption] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const {discardDialog, confirmAction} = useDiscardDialog();
  const selection = usePhotoSelection(setErrorMessage);
  const {isUploading, createdPost, uploadPost} = usePostUpload();

  const isNicknameValid = nicknameSchema.safeParse(nickname).success;
  const isCaptionValid = captionSchema.safeParse(caption).success;
  const hasDraft = selection.photo !== null || caption.trim() !== '';

  // An upload in progress cannot be withdrawn, so the screen stays until it ends or times out.
  usePreventRemove(hasDraft && createdPost === null, ({data}) => {
    if (!isUploading) confirmAction(data.action);
  });

  useEffect(() => {
    if (createdPost === null) return;
    dispatch(settingsChanged({nickname: createdPost.nickname}));
    showToast(t('post.done'));
    navigation.popTo('Gallery', {lessonId, createdPostId: createdPost.id});
  }, [createdPost, dispatch, lessonId, navigation, showToast, t]);

  useAnnouncement(errorMessage);

  async function submitPost(): Promise<void> {
    Keyboard.dismiss();
    if (selection.photo === null) return setErrorMessage(t('post.photoRequired'));
    setErrorMessage(null);
    setWasSubmitted(true);
    if (!isNicknameValid || !isCaptionValid) return revealFields();
    try {
      await uploadPost({lessonId, nickname, caption, image: selection.photo.file});
    } catch (error) {
      setErrorMessage(getGalleryFailure(error).kind === 'offline' ? t('post.offline') : describeError(error));
    }
  }

  return {
    selection,
    captionField: {
      value: caption,
      error: isCaptionValid ? null : t('galleryErrors:invalidCaption'),
      onChangeText: setCaption,
    },
    nicknameField: {
      value: nickname,
      error: wasSubmitted && !isNicknameValid ? t('galleryErrors:invalidNickname') : null,
      onChangeText: setNickname,
    },
    errorMessage,
    isUploading,
    discardDialog,
    submitPost,
  };
}
