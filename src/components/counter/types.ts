import type {RepeatBlocker} from '@chart/repeating';
import type {ChartGrid} from '@chart/types';
import type {Pattern} from '@storage/patternsCollection';
import type {Project} from '@storage/projectsCollection';
import type {ProjectChanges} from '@store/projectsSlice';

export type Panel = 'pattern' | 'notes' | 'reminders' | 'looks' | 'tools';

export interface LinkedChart {
  pattern: Pattern;
  grid: ChartGrid;
  repeatBlocker: RepeatBlocker | null;
}

export interface PanelProps {
  isVisible: boolean;
  project: Project;
  onEdit: (changes: ProjectChanges) => void;
  onClose: () => void;
}
