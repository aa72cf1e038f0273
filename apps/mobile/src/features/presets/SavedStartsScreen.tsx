import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { SortableListGroup } from '@/components/lists/SortableListGroup';
import { QueryView } from '@/components/QueryView';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { PageTitle } from '@/components/screen/PageTitle';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { ListSkeleton } from '@/components/Skeleton';
import type { SavedStartSummary } from '@/data/repositories/savedStarts';
import { translate } from '@/i18n/translate';
import { useReorderSavedStarts, useSavedStarts } from '@/queries/savedStarts';

import { EditSavedStartSheet } from './EditSavedStartSheet';
import { NewSavedStartSheet } from './NewSavedStartSheet';
import { SavedStartListItem } from './SavedStartListItem';

export function SavedStartsScreen() {
  const savedStartsQuery = useSavedStarts();
  const reorderSavedStarts = useReorderSavedStarts();
  const [editedSavedStart, setEditedSavedStart] = useState<SavedStartSummary | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button
          icon="add"
          label={translate('presets.savedStarts.new')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <PageTitle
        title={translate('presets.savedStarts.title')}
        description={translate('presets.savedStarts.description')}
      />
      <QueryView query={savedStartsQuery} skeleton={<ListSkeleton />}>
        {(savedStarts) =>
          savedStarts.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title={translate('presets.savedStarts.emptyTitle')}
              message={translate('presets.savedStarts.emptyMessage')}
            />
          ) : (
            <View>
              <SortableListGroup
                items={savedStarts}
                renderItem={(savedStart, reorderActions) => (
                  <SavedStartListItem
                    savedStart={savedStart}
                    reorderActions={reorderActions}
                    onEdit={() => setEditedSavedStart(savedStart)}
                  />
                )}
                onReorder={(items) => reorderSavedStarts.mutate(items.map(({ id }) => id))}
              />
              {savedStarts.length > 1 && (
                <FieldMessage hint={translate('presets.savedStarts.reorderHint')} />
              )}
            </View>
          )
        }
      </QueryView>
      {isCreating && <NewSavedStartSheet selection={{}} onClose={() => setIsCreating(false)} />}
      {editedSavedStart && (
        <EditSavedStartSheet
          savedStart={editedSavedStart}
          onClose={() => setEditedSavedStart(null)}
        />
      )}
    </ScrollScreen>
  );
}
