import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { SPACE } from '@/components/theme/tokens';
import { DEFAULT_TASK_FILTER, type TaskFilter } from '@/data/repositories/taskFilter';
import { useBackButton } from '@/hooks/useBackButton';
import { translate } from '@/i18n/translate';

import { TabHeader } from '../navigation/TabHeader';
import { ProjectsAddButton } from '../projects/ProjectsAddButton';
import { ProjectsView } from '../projects/ProjectsView';
import { useProjectScope } from '../projects/useProjectScope';
import { GroupedTaskList } from './list/GroupedTaskList';
import { TaskFilterBar } from './list/TaskFilterBar';
import { QuickAddSheet } from './QuickAddSheet';

const VIEWS = ['tasks', 'projects'] as const;

export function TasksScreen() {
  const showsProjects = useLocalSearchParams().view === 'projects';
  const projectScope = useProjectScope();
  const [filter, setFilter] = useState(DEFAULT_TASK_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const showsSearch = isSearchOpen && !showsProjects;
  const changeFilter = (patch: Partial<TaskFilter>) => setFilter({ ...filter, ...patch });
  const openQuickAdd = () => setIsQuickAddOpen(true);

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    changeFilter({ searchTerm: '' });
  }
  useBackButton(toggleSearch, useIsFocused() && showsSearch);

  return (
    <Screen>
      <TabHeader title={translate('common.tabs.tasks')}>
        {showsProjects ? (
          <ProjectsAddButton scope={projectScope.scope} />
        ) : (
          <>
            <IconButton
              icon={showsSearch ? 'close' : 'search'}
              label={translate(
                showsSearch ? 'common.actions.closeSearch' : 'common.actions.search',
              )}
              onPress={toggleSearch}
            />
            <IconButton
              icon="add"
              label={translate('tasks.editor.newTitle')}
              onPress={openQuickAdd}
            />
          </>
        )}
      </TabHeader>
      <View style={styles.controls}>
        {showsSearch ? (
          <SearchField
            autoFocus
            label={translate('tasks.list.search')}
            value={filter.searchTerm}
            onChangeText={(searchTerm) => changeFilter({ searchTerm })}
          />
        ) : (
          <SegmentedControl
            label={translate('tasks.views.label')}
            optionRole="tab"
            options={VIEWS.map((value) => ({ value, label: translate(`tasks.views.${value}`) }))}
            selectedValue={showsProjects ? 'projects' : 'tasks'}
            onSelect={(view) => router.setParams({ view })}
          />
        )}
        {!showsProjects && <TaskFilterBar filter={filter} onFilterChange={changeFilter} />}
      </View>
      {showsProjects ? (
        <ProjectsView {...projectScope} />
      ) : (
        <GroupedTaskList filter={filter} onFilterChange={changeFilter} onAddTask={openQuickAdd} />
      )}
      {isQuickAddOpen && (
        <QuickAddSheet
          defaults={{
            projectId: filter.projectId,
            lifeAreaId: filter.lifeAreaId,
            tags: filter.tag ? [filter.tag] : [],
          }}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg } });
