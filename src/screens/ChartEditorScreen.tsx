import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Scaling from 'lucide-react-native/icons/scaling';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getRowBounds} from '@chart/editing';
import type {StitchCode} from '@chart/types';
import {IconButton} from '@components/common/IconButton';
import {PillButton} from '@components/common/PillButton';
import {Screen} from '@components/common/Screen';
import {ChartCanvas} from '@components/editor/ChartCanvas';
import {EditorToolbar} from '@components/editor/EditorToolbar';
import {SelectionCommands} from '@components/editor/SelectionCommands';
import {StitchPalette} from '@components/editor/StitchPalette';
import {useChartViewport} from '@components/chart/useChartViewport';
import {ValidationBanner} from '@components/editor/ValidationBanner';
import {MissingPattern} from '@components/patterns/MissingPattern';
import {PatternMenu} from '@components/patterns/PatternMenu';
import {ResizeDialog} from '@components/patterns/ResizeDialog';
import {useChartEditor} from '@hooks/chart/useChartEditor';
import {usePatternMenu} from '@hooks/chart/usePatternMenu';
import type {RootNavigation, RootScreenProps} from '@navigation/types';
import {isDrawnPattern, type DrawnPattern} from '@storage/patternsCollection';
import {useAppSelector} from '@store/hooks';
import {selectPatternById} from '@store/patternsSlice';

const SIDE_PANEL_WIDTH = 324;
// The two buttons share a line at every text size, so that the chart keeps its height.
const ACTION_BUTTON_PROPS = {className: 'max-w-full grow px-3', maxFontSizeMultiplier: 1.2};

export function ChartEditorScreen({route, navigation}: RootScreenProps<'ChartEditor'>): ReactElement {
  const pattern = useAppSelector(state => selectPatternById(state, route.params.patternId));
  return pattern && isDrawnPattern(pattern) ? (
    <ChartEditor key={pattern.id} pattern={pattern} />
  ) : (
    <MissingPattern onBack={navigation.goBack} />
  );
}

function ChartEditor({pattern}: {pattern: DrawnPattern}): ReactElement {
  const {t} = useTranslation(['patterns', 'chart', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const {state, dispatch, validation} = useChartEditor(pattern);
  const chartViewport = useChartViewport(state.grid);
  const {openMenu, menuProps} = usePatternMenu();
  const [isResizing, setIsResizing] = useState(false);
  const isLandscape = windowSize.width > Math.max(windowSize.height, 1.7 * SIDE_PANEL_WIDTH);
  const hasErrors = validation.errors.length > 0;
  const source = {patternId: pattern.id};

  const showRow = useCallback(
    (rowIndex: number) => {
      chartViewport.revealRow(rowIndex);
      dispatch({type: 'selectionChanged', selection: getRowBounds(chartViewport.layout.chart, rowIndex)});
    },
    [chartViewport, dispatch],
  );

  const selectStitch = useCallback(
    (stitchCode: StitchCode) => dispatch({type: 'stitchSelected', stitchCode}),
    [dispatch],
  );

  const openFabric = useCallback(
    () => navigation.navigate('FabricView', {source: {patternId: pattern.id}}),
    [navigation, pattern.id],
  );

  return (
    <Screen
      isEdgeToEdge
      isUserTitle
      title={pattern.name}
      subtitle={`${state.grid.width} × ${state.grid.height} · ${t('chart:castOn', {total: validation.castOnCount})}`}
      actions={
        <IconButton
          icon={EllipsisVertical}
          label={t('common:optionsFor', {name: pattern.name})}
          onPress={() =>
            openMenu(pattern, {label: t('resize'), icon: Scaling, onPress: () => setIsResizing(true)})
          }
        />
      }>
      <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
        <View
          className="flex-1"
          style={{paddingLeft: insets.left, paddingBottom: isLandscape ? insets.bottom : 0}}>
          <ValidationBanner validation={validation} onPressRow={showRow} onOpenFabric={openFabric} />
          <ChartCanvas
            state={state}
            dispatch={dispatch}
            errors={validation.errors}
            chartViewport={chartViewport}
          />
        </View>
        <View
          className={isLandscape ? 'border-l border-border bg-surface' : 'border-t border-border bg-surface'}
          style={{
            width: isLandscape ? SIDE_PANEL_WIDTH + insets.right : undefined,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
          }}>
          <View className="w-full max-w-2xl shrink grow self-center">
            <EditorToolbar
              selectedTool={state.tool}
              canUndo={state.undoStack.length > 0}
              canRedo={state.redoStack.length > 0}
              chartViewport={chartViewport}
              dispatch={dispatch}
            />
            <View className={isLandscape ? 'flex-1' : 'h-[70px]'}>
              {state.tool === 'select' ? (
                <SelectionCommands state={state} isWrapped={isLandscape} dispatch={dispatch} />
              ) : (
                <StitchPalette
                  selectedCode={state.tool === 'paint' ? state.stitchCode : null}
                  isWrapped={isLandscape}
                  onSelect={selectStitch}
                />
              )}
            </View>
            <View className="flex-row flex-wrap gap-2 px-3 py-2">
              <PillButton
                label={t('instructions')}
                tone="secondary"
                {...ACTION_BUTTON_PROPS}
                onPress={() => navigation.navigate('Instructions', source)}
              />
              <PillButton
                label={t('knit')}
                disabled={hasErrors}
                {...ACTION_BUTTON_PROPS}
                onPress={() => navigation.navigate('Player', {source})}
              />
            </View>
          </View>
        </View>
      </View>
      <PatternMenu {...menuProps} />
      {isResizing && (
        <ResizeDialog
          size={state.grid}
          onResize={size => dispatch({type: 'resized', size})}
          onClose={() => setIsResizing(false)}
        />
      )}
    </Screen>
  );
}
