import type { Habit } from '@longarc/core/rows/habit';
import { router } from 'expo-router';
import { useState } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { SPACE } from '@/components/theme/tokens';
import { formatNumber } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { describeHabit } from '../habitDescription';

export function HabitArchiveRow({ habits }: { habits: Habit[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = translate('habits.archive.listTitle');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title={title}
          value={formatNumber(habits.length)}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListGroup separatorInset={SPACE.lg}>
            {habits.map((habit) => (
              <ListRow
                key={habit.id}
                title={habit.name}
                subtitle={describeHabit(habit)}
                onPress={() => {
                  setIsOpen(false);
                  router.navigate(`/habit/${habit.id}`);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
