import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RulesAgreementProps} from '@components/gallery/RulesAgreement';
import {hasErrorCode} from '@services/gallery/GalleryError';
import {captionSchema, nicknameSchema} from '@services/gallery/schemas';
import {useAppSelector} from '@store/hooks';
import {selectSettings} from '@store/settingsSlice';

export type FormSection = 'text' | 'rules';

interface TextFieldState {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

export interface PostFieldsModel {
  caption: TextFieldState;
  nickname: TextFieldState;
  /** null once the user has accepted the rules with an earlier post. */
  rules: Omit<RulesAgreementProps, 'disabled'> | null;
  /** Shows the errors of the invalid fields. Returns the section that has the first, or null. */
  validateFields: () => FormSection | null;
  /** Shows the server's rejection of a field beside that field. Returns false for any other `error`. */
  showRejection: (error: unknown) => boolean;
}

export function usePostFields(): PostFieldsModel {
  const {t} = useTranslation(['galleryErrors', 'gallery']);
  const settings = useAppSelector(selectSettings);
  const [caption, setCaption] = useState({text: '', isAbusive: false});
  const [nickname, setNickname] = useState({text: settings.nickname ?? '', isAbusive: false});
  const [isAccepted, setIsAccepted] = useState(settings.communityRulesAccepted);
  const [wasValidated, setWasValidated] = useState(false);

  const isCaptionValid = captionSchema.safeParse(caption.text).success;
  const isNicknameValid = nicknameSchema.safeParse(nickname.text).success;
  const captionError = isCaptionValid ? null : t('invalidCaption');
  const nicknameError = isNicknameValid || !wasValidated ? null : t('invalidNickname');

  return {
    caption: {
      value: caption.text,
      error: caption.isAbusive ? t('abusiveCaption') : captionError,
      onChangeText: text => setCaption({text, isAbusive: false}),
    },
    nickname: {
      value: nickname.text,
      error: nickname.isAbusive ? t('abusiveNickname') : nicknameError,
      onChangeText: text => setNickname({text, isAbusive: false}),
    },
    rules: settings.communityRulesAccepted
      ? null
      : {
          isAccepted,
          error: isAccepted || !wasValidated ? null : t('gallery:rules.required'),
          onChange: setIsAccepted,
        },
    validateFields() {
      setWasValidated(true);
      if (!isCaptionValid || !isNicknameValid) return 'text';
      return isAccepted ? null : 'rules';
    },
    showRejection(error) {
      if (hasErrorCode(error, 'abusiveCaption')) setCaption({...caption, isAbusive: true});
      else if (hasErrorCode(error, 'abusiveNickname')) setNickname({...nickname, isAbusive: true});
      else return false;
      return true;
    },
  };
}
