import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { translate } from '@/i18n/translate';

import { describeHabit } from '../habitDescription';
import { HABIT_SUGGESTIONS } from '../suggestions';

export function HabitsEmptyState() {
  return (
    <>
      <EmptyState
        icon="leaf-outline"
        title={translate('habits.empty.title')}
        message={translate('habits.empty.message')}
      >
        <Button
          size="small"
          icon="add"
          label={translate('habits.empty.add')}
          onPress={() => router.navigate('/habit/new')}
        />
      </EmptyState>
      <Section title={translate('habits.empty.suggestions')}>
        <ListGroup>
          {HABIT_SUGGESTIONS.map((suggestion) => (
            <ListRow
              key={suggestion.key}
              icon={suggestion.icon}
              iconColor="primary"
              title={suggestion.name}
              subtitle={describeHabit(suggestion)}
              onPress={() => router.navigate(`/habit/new?suggestion=${suggestion.key}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
