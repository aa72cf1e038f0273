import { useState } from 'react';

import { FieldMessage } from '@/components/forms/FieldMessage';
import { OptionList, type Option } from '@/components/forms/OptionList';
import { SearchField } from '@/components/forms/SearchField';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import type { TaskSummary } from '@/data/repositories/taskSummaries';
import { formatRelativeDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { translate } from '@/i18n/translate';
import { useLinkableTasks } from '@/queries/sessionSetup';
import { useToday } from '@/state/TodayContext';

const NO_TASK_OPTION: Option<null> = {
  value: null,
  label: translate('focus.links.noTask'),
  icon: 'remove-circle-outline',
};

interface TaskPickerSheetProps {
  selectedTaskId: string | null;
  onSelect: (task: TaskSummary | null) => void;
  onClose: () => void;
}

export function TaskPickerSheet(props: TaskPickerSheetProps) {
  return (
    <Sheet title={translate('focus.links.task')} isFullHeight onClose={props.onClose}>
      <TaskSearch {...props} />
    </Sheet>
  );
}

function TaskSearch({ selectedTaskId, onSelect, onClose }: TaskPickerSheetProps) {
  const { today } = useToday();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim();
  const tasksQuery = useLinkableTasks(searchTerm);

  function toOption(task: TaskSummary): Option<string | null> {
    const date = task.plannedDate ?? task.dueDate;
    const description = joinDetails([
      task.status === 'done' && translate('focus.links.doneTask'),
      date && formatRelativeDate(date, today),
      task.goalTitle ?? task.projectName,
    ]);
    return { value: task.id, label: task.title, description, dotColor: task.color };
  }

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} />
      <QueryView query={tasksQuery} skeleton={<ListSkeleton />}>
        {(tasks) => (
          <OptionList
            options={[...(searchTerm ? [] : [NO_TASK_OPTION]), ...tasks.map(toOption)]}
            selectedValue={selectedTaskId}
            searchTerm={searchTerm}
            onSelect={(taskId) => {
              onClose();
              onSelect(tasks.find(({ id }) => id === taskId) ?? null);
            }}
          />
        )}
      </QueryView>
      {!searchTerm && <FieldMessage hint={translate('focus.links.searchHint')} />}
    </>
  );
}
