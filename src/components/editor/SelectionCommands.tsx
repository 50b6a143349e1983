import type {LucideIcon} from 'lucide-react-native';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowLeftFromLine from 'lucide-react-native/icons/arrow-left-from-line';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Replace from 'lucide-react-native/icons/replace';
import {useState, type Dispatch, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {EditorAction, EditorState} from '@chart/editorState';
import {isCommandEnabled, type SelectionCommandName} from '@chart/selection';
import type {StitchCode} from '@chart/types';
import {StitchSymbol} from '@components/chart/StitchSymbol';
import {AppText} from '@components/common/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {StitchPalette} from './StitchPalette';
import {ToolTile} from './ToolTile';
import {ToolTileList} from './ToolTileList';

type CommandName = SelectionCommandName | 'copy' | 'changeStitch';

/** Fill has no icon: it shows the stitch that it paints. */
const COMMANDS: [name: CommandName, icon?: LucideIcon][] = [
  ['fill'],
  ['changeStitch', Replace],
  ['copy', Copy],
  ['paste', ClipboardPaste],
  ['tileHorizontally', ChevronsLeftRight],
  ['tileVertically', ChevronsUp],
  ['insertRowAbove', ArrowUpFromLine],
  ['insertRowBelow', ArrowDownFromLine],
  ['deleteRows', FoldVertical],
  ['insertColumnLeft', ArrowLeftFromLine],
  ['insertColumnRight', ArrowRightFromLine],
  ['deleteColumns', FoldHorizontal],
];

interface SelectionCommandsProps {
  state: EditorState;
  isWrapped: boolean;
  dispatch: Dispatch<EditorAction>;
}

export function SelectionCommands({state, isWrapped, dispatch}: SelectionCommandsProps): ReactElement {
  const {t} = useTranslation('editor');
  const {colors} = useTheme();
  const [isChoosingStitch, setIsChoosingStitch] = useState(false);
  const {selection, stitchCode} = state;

  function runCommand(name: CommandName): void {
    if (name === 'changeStitch') setIsChoosingStitch(true);
    else dispatch(name === 'copy' ? {type: 'selectionCopied'} : {type: 'commandApplied', name});
  }

  function selectFillStitch(code: StitchCode): void {
    dispatch({type: 'fillStitchSelected', stitchCode: code});
    setIsChoosingStitch(false);
  }

  if (isChoosingStitch)
    return <StitchPalette selectedCode={stitchCode} isWrapped={isWrapped} onSelect={selectFillStitch} />;
  if (!selection) {
    return (
      <View className="flex-1 justify-center px-6">
        <AppText variant="label" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
          {t('selectHint')}
        </AppText>
      </View>
    );
  }
  return (
    <ToolTileList isWrapped={isWrapped}>
      {COMMANDS.map(([name, Icon]) => (
        <ToolTile
          key={name}
          label={t(`commands.${name}`)}
          isWrapped={isWrapped}
          disabled={
            name !== 'copy' && name !== 'changeStitch' && !isCommandEnabled(name, {...state, selection})
          }
          onPress={() => runCommand(name)}>
          {Icon ? (
            <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-tint100">
              <Icon size={18} color={colors.onTint} />
            </View>
          ) : (
            <StitchSymbol code={stitchCode} size={34} />
          )}
        </ToolTile>
      ))}
    </ToolTileList>
  );
}
