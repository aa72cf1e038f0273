import { addCalendarDays, getWeekStart, type CalendarDate } from '@longarc/core/dates/calendarDate';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/lists/Section';
import { QueryView } from '@/components/QueryView';
import { useScreenScrollRef } from '@/components/screen/ScrollContent';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useStoredDraft, useWeeklyEntry } from '@/queries/journal';
import { useToday } from '@/state/TodayContext';

import { EntryFields } from '../journal/EntryFields';
import { EntrySkeleton } from '../journal/EntrySkeleton';
import { useEntryForm, type EntryFormOptions } from '../journal/useEntryForm';
import { OutlookSection } from './OutlookSection';

/** The reflection box. Once it is saved, the outlook for the week ahead follows it. */
export function ReflectionSection({ weekStart }: { weekStart: CalendarDate }) {
  const currentWeekStart = getWeekStart(useToday().today);
  const scrollRef = useScreenScrollRef();
  const draftKey = `week.${weekStart}`;
  const entryQuery = useWeeklyEntry(weekStart);
  const draftQuery = useStoredDraft(draftKey);
  const [shouldScrollToOutlook, setShouldScrollToOutlook] = useState(false);

  function scrollToOutlook(height: number) {
    if (!shouldScrollToOutlook || height === 0) return;
    scrollRef?.current?.scrollToEnd();
    setShouldScrollToOutlook(false);
  }

  return (
    <>
      <Section title={translate('review.reflection.title')}>
        <QueryView query={entryQuery} skeleton={<EntrySkeleton />}>
          {(entry) => (
            <QueryView query={draftQuery} skeleton={<EntrySkeleton />}>
              {(storedDraft) => (
                <ReflectionForm
                  entry={entry ?? { type: 'weekly', date: weekStart }}
                  draftKey={draftKey}
                  storedDraft={storedDraft}
                  onSaved={() => setShouldScrollToOutlook(entry === null)}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      </Section>
      {entryQuery.data && (
        <View onLayout={({ nativeEvent }) => scrollToOutlook(nativeEvent.layout.height)}>
          <OutlookSection
            weekStart={
              weekStart < currentWeekStart ? currentWeekStart : addCalendarDays(weekStart, 7)
            }
          />
        </View>
      )}
    </>
  );
}

function ReflectionForm({ onSaved, ...options }: EntryFormOptions & { onSaved: () => void }) {
  const form = useEntryForm(options, () => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(translate('review.reflection.saved'));
    onSaved();
  });

  return (
    <View style={styles.form}>
      <EntryFields form={form} />
      {form.isStored && !form.hasDraft ? (
        <View style={styles.savedNote}>
          <Icon name="checkmark-circle" color="primary" />
          <Text variant="subhead" weight="semibold" color="primary">
            {translate('review.reflection.saved')}
          </Text>
        </View>
      ) : (
        <Button
          label={translate(form.isStored ? 'review.reflection.update' : 'review.reflection.save')}
          isBusy={form.isSaving}
          onPress={form.submitForm}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
  savedNote: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.xs },
});
