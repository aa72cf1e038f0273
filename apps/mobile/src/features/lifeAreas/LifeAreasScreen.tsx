import type { LifeArea } from '@longarc/core/rows/lifeArea';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ColorDot } from '@/components/ColorDot';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { SortableListGroup } from '@/components/lists/SortableListGroup';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { ListSkeleton } from '@/components/Skeleton';
import { translate } from '@/i18n/translate';
import { useGoalCounter } from '@/queries/goals';
import { useLifeAreas, useReorderLifeAreas, useSetLifeAreaArchived } from '@/queries/lifeAreas';

import { LifeAreaFormSheet } from './LifeAreaFormSheet';

const DOT_SIZE = 16;

export function LifeAreasScreen() {
  const query = useLifeAreas();
  const [editor, setEditor] = useState<{ lifeArea?: LifeArea } | null>(null);
  return (
    <ScrollScreen
      header={
        <NavigationBar>
          <IconButton
            icon="add"
            label={translate('lifeAreas.newLifeArea')}
            onPress={() => setEditor({})}
          />
        </NavigationBar>
      }
    >
      <PageTitle
        title={translate('lifeAreas.title')}
        description={translate('lifeAreas.description')}
      />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {(lifeAreas) => (
          <>
            <CurrentLifeAreas
              lifeAreas={lifeAreas.filter(({ archived }) => !archived)}
              onEdit={(lifeArea) => setEditor({ lifeArea })}
            />
            <ArchivedLifeAreas lifeAreas={lifeAreas.filter(({ archived }) => archived)} />
            {editor && (
              <LifeAreaFormSheet
                lifeArea={editor.lifeArea}
                allLifeAreas={lifeAreas}
                onClose={() => setEditor(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function CurrentLifeAreas({
  lifeAreas,
  onEdit,
}: {
  lifeAreas: LifeArea[];
  onEdit: (lifeArea: LifeArea) => void;
}) {
  const reorderLifeAreas = useReorderLifeAreas();
  const countGoals = useGoalCounter();

  function formatGoalCount(lifeAreaId: string) {
    const count = countGoals({ status: 'active', lifeAreaId });
    return count > 0 ? translate('lifeAreas.goalCount', { count }) : undefined;
  }

  return (
    <View>
      <SortableListGroup
        items={lifeAreas}
        onReorder={(items) => reorderLifeAreas.mutate(items.map(({ id }) => id))}
        renderItem={(lifeArea, reorderActions) => (
          <ListRow
            title={lifeArea.name}
            leading={<ColorDot color={lifeArea.color} size={DOT_SIZE} />}
            value={formatGoalCount(lifeArea.id)}
            onPress={() => onEdit(lifeArea)}
            // A long press starts a drag. Without a handler, its release would count as a press.
            onLongPress={() => {}}
            {...reorderActions}
          />
        )}
      />
      {lifeAreas.length > 1 && <FieldMessage hint={translate('lifeAreas.reorderHint')} />}
    </View>
  );
}

function ArchivedLifeAreas({ lifeAreas }: { lifeAreas: LifeArea[] }) {
  const setArchived = useSetLifeAreaArchived();
  if (lifeAreas.length === 0) return null;
  return (
    <Section title={translate('lifeAreas.archived')}>
      <ListGroup>
        {lifeAreas.map(({ id, name, color }) => (
          <ListRow
            key={id}
            title={name}
            titleColor="textSecondary"
            leading={<ColorDot color={color} size={DOT_SIZE} />}
            trailing={
              <Button
                size="small"
                variant="tonal"
                label={translate('common.actions.restore')}
                aria-label={translate('lifeAreas.restoreNamed', { name })}
                onPress={() => setArchived.mutate({ id, archived: false })}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
