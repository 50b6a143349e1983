import type {ReactElement} from 'react';
import {View} from 'react-native';
import {preventBreaksInTerms} from '@chart/lineBreaks';
import {AppText} from '@components/common/AppText';
import type {RowGroup} from '@pattern/rowGroup';
import {useTheme} from '@providers/ThemeProvider';

const TONES = {
  finished: {background: 'surface', color: 'muted'},
  current: {background: 'primary', color: 'onPrimary'},
  upcoming: {background: 'tint100', color: 'onTint'},
} as const;

interface GroupLabelProps {
  group: RowGroup;
  /** Negative for a finished group, 0 for the current one. */
  order: number;
  /** Of the current group. */
  passIndex: number;
  /** Receives the label's y offset in its parent when it becomes current. */
  onCurrentOffset: (offset: number) => void;
}

export function GroupLabel({
  group: {text, passCount},
  order,
  passIndex,
  onCurrentOffset,
}: GroupLabelProps): ReactElement {
  const {colors} = useTheme();
  const state = order < 0 ? 'finished' : order === 0 ? 'current' : 'upcoming';
  const {background, color} = TONES[state];
  const passNumber = {finished: passCount, current: passIndex + 1, upcoming: 0}[state];
  return (
    // The key remounts the view, since onLayout fires only on mounting and on a change of layout.
    <View
      key={state}
      onLayout={event => state === 'current' && onCurrentOffset(event.nativeEvent.layout.y)}
      className="max-w-full flex-row items-center gap-2 rounded-lg px-2.5 py-1"
      style={{backgroundColor: colors[background]}}>
      <AppText
        variant="title"
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink"
        style={state === 'finished' && {textDecorationLine: 'line-through'}}>
        {preventBreaksInTerms(text)}
      </AppText>
      {passCount > 1 && (
        <View className="rounded-md bg-surface px-1.5">
          <AppText variant="label" weight="bold" isTabular maxFontSizeMultiplier={1.5}>
            {`${passNumber}/${passCount}`}
          </AppText>
        </View>
      )}
    </View>
  );
}
