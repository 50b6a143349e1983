import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {ActionMenu} from '@components/common/ActionMenu';
import {EmptyState} from '@components/common/EmptyState';
import {FLOATING_BUTTON_CLEARANCE, FloatingButton} from '@components/common/FloatingButton';
import {IconButton} from '@components/common/IconButton';
import {RenameDialog} from '@components/common/RenameDialog';
import {Screen} from '@components/common/Screen';
import {SectionHeading} from '@components/common/SectionHeading';
import {Sheet} from '@components/common/Sheet';
import {DeleteDialog} from '@components/common/DeleteDialog';
import {NewProjectForm} from '@components/projects/NewProjectForm';
import {ProjectCard} from '@components/projects/ProjectCard';
import {MAX_PROJECT_NAME_LENGTH, PROJECT_SORT_ORDERS} from '@constants/projects';
import {useProjects} from '@hooks/useProjects';

export function ProjectsScreen(): ReactElement {
  const {t} = useTranslation(['projects', 'common']);
  const {sortedProjects, firstFinished, overlay, selectedProject, showOverlay, closeOverlay, ...projects} =
    useProjects();
  const startAction = {icon: Plus, label: t('common:startProject'), onPress: () => showOverlay('create')};

  return (
    <Screen
      isTab
      title={t('common:tabs.projects')}
      actions={
        sortedProjects.length > 1 && (
          <IconButton icon={ArrowUpDown} label={t('sort.title')} onPress={() => showOverlay('sort')} />
        )
      }>
      {sortedProjects.length === 0 ? (
        <EmptyState
          illustration="yarn"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={startAction}
        />
      ) : (
        <>
          <FlatList
            windowSize={5}
            data={sortedProjects}
            keyExtractor={project => project.id}
            contentContainerStyle={{paddingBottom: FLOATING_BUTTON_CLEARANCE}}
            renderItem={({item, index}) => (
              <>
                {item === firstFinished && (
                  <SectionHeading
                    title={t('list.finished')}
                    detail={String(sortedProjects.length - index)}
                    className="w-full max-w-2xl self-center px-5 pt-6"
                  />
                )}
                <ProjectCard
                  summary={projects.getSummary(item)}
                  onOpen={() => projects.openProject(item)}
                  onShowMenu={() => showOverlay('menu', item)}
                  onDelete={() => showOverlay('delete', item)}
                />
              </>
            )}
          />
          <FloatingButton {...startAction} />
        </>
      )}

      <Sheet isForm isVisible={overlay === 'create'} title={t('form.newTitle')} onClose={closeOverlay}>
        <NewProjectForm onSubmit={projects.startProject} />
      </Sheet>
      <ActionMenu
        isVisible={overlay === 'sort'}
        title={t('sort.title')}
        onClose={closeOverlay}
        actions={PROJECT_SORT_ORDERS.map(order => ({
          label: t(`sort.${order}`),
          isSelected: order === projects.sortOrder,
          onPress: () => projects.setSortOrder(order),
        }))}
      />
      {selectedProject && (
        <>
          <ActionMenu
            isUserTitle
            isVisible={overlay === 'menu'}
            title={selectedProject.name}
            onClose={closeOverlay}
            actions={[
              {icon: Pencil, label: t('common:rename'), onPress: () => showOverlay('rename')},
              {
                icon: Copy,
                label: t('common:duplicate'),
                description: t('list.duplicateHint'),
                onPress: () => projects.duplicateProject(selectedProject),
              },
              {
                icon: Trash,
                label: t('common:delete'),
                isDestructive: true,
                onPress: () => showOverlay('delete'),
              },
            ]}
          />
          {overlay === 'rename' && (
            <RenameDialog
              maxLength={MAX_PROJECT_NAME_LENGTH}
              name={selectedProject.name}
              onSave={name => projects.renameProject(selectedProject, name)}
              onClose={closeOverlay}
            />
          )}
          {overlay === 'delete' && (
            <DeleteDialog
              message={t('deleteMessage')}
              name={selectedProject.name}
              onDelete={() => projects.deleteProject(selectedProject)}
              onClose={closeOverlay}
            />
          )}
        </>
      )}
    </Screen>
  );
}
