import {Linter} from 'eslint';
import config from '../../eslint.config';

function getRestrictionMessages(filename, code) {
  const messages = new Linter().verify(code, config, {
    filename,
    ruleFilter: ({ruleId}) => ruleId.includes('no-restricted'),
  });
  if (messages.some(message => message.fatal)) throw new Error(`Cannot parse: ${code}`);
  return messages;
}

test.each([
  ['src/chart/a.ts', "import {a} from '@engine/curve';"],
  ['src/components/common/a.tsx', "import {a} from '../../hooks/useSettings';"],
  ['src/engine/a.ts', "import {GLView} from 'expo-gl';"],
  ['src/store/a.ts', "import {a} from '../../dev/MemoryStorage';"],
  ['src/store/a.ts', "import {a} from '../../tools/inspection';"],
  ['index.ts', "import {a} from './dev/MemoryStorage';"],
])('lint rejects in %s: %s', (filename, code) => {
  expect(getRestrictionMessages(filename, code)).toHaveLength(1);
});

test.each([
  "import {Plus} from 'lucide-react-native';",
  "import {Alert} from 'react-native';",
  "import {useKeepAwake} from 'expo-keep-awake';",
  "import {TubeGeometry} from 'three';",
  'rows.toSorted();',
  'Object.groupBy(rows, getSide);',
  'rowsById.values().map(getSide);',
  'crypto.randomUUID();',
  'new Intl.RelativeTimeFormat();',
  'attribute.addUpdateRange(0, 1);',
  'StyleSheet.absoluteFillObject;',
  "Platform.OS === 'web';",
  '__DEV__;',
  '<Animated.View className="p-4" />;',
  '<Pressable style={() => style} />;',
  '<Text className="font-bold" />;',
  '<View role="slider" />;',
  '<Text aria-live="polite" />;',
  '<Path fill="#ff0000" />;',
])('lint rejects in a screen: %s', code => {
  expect(getRestrictionMessages('src/screens/a.tsx', code)).toHaveLength(1);
});

test.each([
  "import type {RootNavigation} from '@navigation/types';",
  "import Plus from 'lucide-react-native/icons/plus';",
  'Object.values(rowsById).map(getSide);',
])('lint accepts in a screen: %s', code => {
  expect(getRestrictionMessages('src/screens/a.tsx', code)).toEqual([]);
});

test.each([
  'Gesture.Pan().onEnd(() => orbit.resetView());',
  'const create = dispatch => Gesture.Pan().onEnd(() => dispatch(action));',
  'const create = onEnd => Gesture.Pan().onEnd(onEnd);',
  'const create = onEnd => Gesture.Pan().runOnJS(false).onEnd(onEnd);',
  "import {centerRow} from '@chart/viewport'; Gesture.Tap().onEnd(() => centerRow());",
  'function getOpacity() {} useAnimatedStyle(() => ({opacity: getOpacity()}));',
  "function saveOffset() {} function endDrag() { 'worklet'; saveOffset(); }",
])('lint rejects an ordinary function on the UI thread: %s', code => {
  expect(getRestrictionMessages('src/screens/a.tsx', code)).toMatchObject([{messageId: 'notWorklet'}]);
});

test.each([
  'Gesture.Pan().runOnJS(true).onEnd(() => orbit.resetView());',
  'Gesture.Pan().onEnd(() => orbit.resetView()).runOnJS(true);',
  'Gesture.Pan().onEnd(() => offset.set(Math.abs(offset.get())));',
  "const endDrag = () => { 'worklet'; }; Gesture.Pan().onEnd(endDrag);",
  "import {clampViewport} from '@chart/viewport'; Gesture.Pan().onEnd(() => clampViewport());",
  "import {scheduleOnRN} from 'react-native-worklets'; Gesture.Pan().onEnd(() => scheduleOnRN(onEnd));",
])('lint accepts a gesture that runs on JS or calls only worklets: %s', code => {
  expect(getRestrictionMessages('src/screens/a.tsx', code)).toEqual([]);
});
