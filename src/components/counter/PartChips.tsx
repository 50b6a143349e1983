import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip} from '@components/common/Chip';
import {IconButton} from '@components/common/IconButton';
import {formatPartTitle} from '@components/projects/statusText';
import {getPartProgress, isLastCopyComplete} from '@store/projects/progress';
import type {ProjectSummary} from '@store/projects/summary';

/** In dp. The active chip stops this far from the left edge, with the end of the previous one in view. */
const SCROLL_MARGIN = 96;

interface PartChipsProps {
  summary: ProjectSummary;
  onSelect: (partId: number) => void;
  onManage: () => void;
}

export function PartChips({summary, onSelect, onManage}: PartChipsProps): ReactElement {
  const {t} = useTranslation('projects');
  const {left, right} = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<number, number>>({});
  const activeOffset = offsetsById[summary.part.id] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({x: Math.max(activeOffset - SCROLL_MARGIN, 0)});
  }, [activeOffset]);

  return (
    <View
      className="flex-row border-b border-border bg-surface py-0.5"
      style={{paddingLeft: left, paddingRight: right + 6}}>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" className="flex-row gap-2 px-3">
          {summary.project.parts.map(part => {
            const title = formatPartTitle(t, summary, part);
            const isComplete = isLastCopyComplete(getPartProgress(part, summary.pattern));
            return (
              <Chip
                key={part.id}
                isUserText
                role="tab"
                label={title}
                aria-label={isComplete ? `${title}, ${t('status.partComplete')}` : title}
                icon={isComplete ? Check : undefined}
                isSelected={part === summary.part}
                onPress={() => onSelect(part.id)}
                onLayout={({nativeEvent: {layout}}) =>
                  setOffsetsById(offsets => ({...offsets, [part.id]: layout.x}))
                }
              />
            );
          })}
        </View>
      </ScrollView>
      <IconButton icon={ListChecks} iconSize={22} color="muted" label={t('parts.title')} onPress={onManage} />
    </View>
  );
}
