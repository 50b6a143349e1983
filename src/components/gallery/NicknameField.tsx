import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_NICKNAME_LENGTH} from '@services/gallery/limits';
import {nicknameSchema} from '@services/gallery/schemas';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {IconButton} from '../common/IconButton';
import {TextField} from '../common/TextField';
import {Avatar} from './Avatar';

interface NicknameFieldProps {
  value: string;
  error: string | null;
  editable: boolean;
  onChangeText: (text: string) => void;
}

/** A text field on the first post; afterwards the stored nickname, with a button that opens the field. */
export function NicknameField(fieldProps: NicknameFieldProps): ReactElement {
  const {t} = useTranslation('gallery');
  const {value, editable} = fieldProps;
  const [isEditing, setIsEditing] = useState(() => !nicknameSchema.safeParse(value).success);
  if (fieldProps.error !== null && !isEditing) setIsEditing(true);

  if (isEditing) {
    return (
      <TextField
        {...fieldProps}
        label={t('post.nickname')}
        hint={t('post.nicknameHint')}
        lengthLimit={MAX_NICKNAME_LENGTH}
        autoFocus={value !== ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    );
  }
  return (
    <Card className="flex-row items-center gap-3 py-3 pr-1.5">
      <Avatar nickname={value} />
      <View accessible className="flex-1">
        <AppText variant="caption" color="muted">
          {t('post.postingAs')}
        </AppText>
        <AppText weight="semibold" isUserText>
          {value}
        </AppText>
      </View>
      <IconButton
        icon={Pencil}
        iconSize={20}
        color="muted"
        label={t('post.changeNickname')}
        disabled={!editable}
        onPress={() => setIsEditing(true)}
      />
    </Card>
  );
}
