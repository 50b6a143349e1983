import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../common/AppText';
import {getInitial} from './getInitial';

/** The nickname's first character in a circle. */
export function Avatar({nickname}: {nickname: string}): ReactElement {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-tint200">
      <AppText weight="bold" color="onTint" isUserText allowFontScaling={false}>
        {getInitial(nickname)}
      </AppText>
    </View>
  );
}
