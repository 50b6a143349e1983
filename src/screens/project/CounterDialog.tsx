import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '@components/common/ConfirmDialog';
import {DeleteDialog} from '@components/common/DeleteDialog';
import {Dialog} from '@components/common/Dialog';
import {RenameDialog} from '@components/common/RenameDialog';
import {CountDialog} from '@components/counter/CountDialog';
import {PatternRowDialog} from '@components/counter/PatternRowDialog';
import {MAX_COUNT, MAX_PROJECT_NAME_LENGTH} from '@constants/projects';
import type {ProjectScreenState} from '@hooks/useProjectScreen';
import {getMaxRow, type CountCommand} from '@store/projects/countChanges';
import {alignLink} from '@store/projects/relocation';

interface CounterDialogProps {
  state: ProjectScreenState;
  onCount: (command: CountCommand) => void;
}

/** The dialog that `state.overlay` names, if any. */
export function CounterDialog({state, onCount}: CounterDialogProps): ReactElement | null {
  const {t} = useTranslation(['projects', 'common']);
  const {
    summary: {project, part, position},
    closeOverlay: onClose,
  } = state;
  const {currentRow: row, unit, inPattern} = position;

  function submitCommand(command: CountCommand): void {
    onCount(command);
    onClose();
  }

  switch (state.overlay) {
    case 'reset':
      return (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('counter.resetTitle')}
          message={t(`${unit}.resetMessage`, {row})}
          confirmLabel={t('counter.resetConfirm')}
          onConfirm={() => submitCommand('reset')}
          onCancel={onClose}
        />
      );
    case 'row':
      return (
        <CountDialog
          title={t(`${unit}.goTo`)}
          label={t(`${unit}.field`)}
          initialCount={row}
          min={0}
          max={getMaxRow(position)}
          onSave={count => onCount({row: count})}
          onClose={onClose}
        />
      );
    case 'stitches':
      return (
        <CountDialog
          title={t('stitches.title')}
          label={t('stitches.label')}
          initialCount={part.stitchCount}
          min={0}
          max={MAX_COUNT}
          onSave={stitchCount => onCount({stitchCount})}
          onClose={onClose}
        />
      );
    case 'repeatEnd':
      return (
        <Dialog
          isVisible
          title={t('repeat.finish')}
          message={t(`${unit}.begunQuestion`, {row})}
          buttons={[
            {label: t('common:cancel'), tone: 'neutral', onPress: onClose},
            {
              label: t('repeat.endLater'),
              tone: 'secondary',
              onPress: () => submitCommand({repeatEnd: 'currentRow'}),
            },
            {label: t('repeat.endNow'), onPress: () => submitCommand({repeatEnd: 'previousRow'})},
          ]}
          onClose={onClose}
        />
      );
    case 'patternRow':
      return (
        inPattern && (
          <PatternRowDialog
            inPattern={inPattern}
            onSelect={rowIndex =>
              state.editPart(() => ({link: alignLink(inPattern, row, rowIndex), isRowFinished: false}))
            }
            onClose={onClose}
          />
        )
      );
    case 'rename':
      return (
        <RenameDialog
          maxLength={MAX_PROJECT_NAME_LENGTH}
          name={project.name}
          onSave={name => state.editProject({name})}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeleteDialog
          message={t('deleteMessage')}
          name={project.name}
          onDelete={state.deleteProject}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
