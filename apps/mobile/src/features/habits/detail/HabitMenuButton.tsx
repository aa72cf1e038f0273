import type { Habit } from '@longarc/core/rows/habit';
import { router } from 'expo-router';
import { useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { MenuSheet, type MenuItem } from '@/components/overlays/MenuSheet';
import { navigateBack } from '@/components/screen/navigateBack';
import { translate } from '@/i18n/translate';
import { useArchiveHabit, useDeleteHabit, useUnarchiveHabit } from '@/queries/habits';

import { SkipRangeSheet } from './SkipRangeSheet';

export function HabitMenuButton({ habit }: { habit: Habit }) {
  const { mutate: archiveHabit } = useArchiveHabit();
  const { mutate: unarchiveHabit } = useUnarchiveHabit();
  const { mutate: deleteHabit } = useDeleteHabit(navigateBack);
  const [openSheet, setOpenSheet] = useState<'menu' | 'skip' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const activeItems: MenuItem[] = [
    {
      label: translate('habits.form.editTitle'),
      icon: 'create-outline',
      onPress: () => router.navigate(`/habit/edit/${habit.id}`),
    },
    {
      label: translate('habits.skip.title'),
      description: translate('habits.skip.menuHint'),
      icon: 'airplane-outline',
      onPress: () => setOpenSheet('skip'),
    },
    {
      label: translate('common.actions.archive'),
      description: translate('habits.archive.menuHint'),
      icon: 'archive-outline',
      onPress: () => archiveHabit(habit.id),
    },
  ];
  const restoreItem: MenuItem = {
    label: translate('common.actions.restore'),
    icon: 'arrow-undo-outline',
    onPress: () => unarchiveHabit(habit.id),
  };
  const deleteItem: MenuItem = {
    label: translate('habits.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteHabit(habit.id),
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('common.actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={habit.name}
          items={habit.archived ? [restoreItem, deleteItem] : [...activeItems, deleteItem]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'skip' && <SkipRangeSheet habitId={habit.id} onClose={closeSheet} />}
    </>
  );
}
