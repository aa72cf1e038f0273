import { RATING_FIELDS } from '@longarc/core/review/journal';
import { StyleSheet, View } from 'react-native';

import { ENERGY_LEVEL_LABELS, RatingPicker } from '@/components/forms/RatingPicker';
import { TextField } from '@/components/forms/TextField';
import { confirmDiscard } from '@/components/overlays/dialogs';
import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE, SPACE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import { translate } from '@/i18n/translate';

import type { EntryForm } from './useEntryForm';

const LEVEL_LABELS = {
  energy: ENERGY_LEVEL_LABELS,
  progress: (['stuck', 'slow', 'some', 'solid', 'great'] as const).map((level) =>
    translate(`journal.progressLevels.${level}`),
  ),
};

/** The two ratings and the text of a daily or weekly entry. */
export function EntryFields({ form }: { form: EntryForm }) {
  return (
    <>
      {RATING_FIELDS.map((field) => (
        <View key={field} style={styles.rating}>
          <Text aria-hidden variant="subhead" weight="semibold" style={styles.ratingLabel}>
            {translate(`journal.ratings.${field}`)}
          </Text>
          <RatingPicker
            label={translate(`journal.ratings.${field}`)}
            levelLabels={LEVEL_LABELS[field]}
            value={form.values[field]}
            onChange={(rating) => form.updateValues({ [field]: rating })}
          />
        </View>
      ))}
      <View style={styles.text}>
        <TextField
          multiline
          scrollEnabled={false}
          label={translate(`journal.editor.textLabel.${form.type}`)}
          placeholder={translate(`journal.editor.placeholder.${form.type}`)}
          value={form.values.text}
          error={form.errorMessage}
          onChangeText={(text) => form.updateValues({ text })}
          style={styles.input}
        />
        {form.hasDraft && (
          <View style={styles.draftRow}>
            <Text variant="caption" color="textSecondary" style={styles.draftNote}>
              {translate('journal.editor.draftKept')}
            </Text>
            <Touchable
              onPress={() => confirmDiscard(form.discardDraft)}
              style={styles.discardButton}
            >
              <Text variant="caption" weight="bold" color="primary">
                {translate('journal.editor.discardDraft')}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rating: { gap: 6 },
  ratingLabel: { paddingHorizontal: SPACE.xs },
  text: { marginTop: SPACE.xs },
  input: { minHeight: 116 },
  draftRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  draftNote: { flex: 1 },
  discardButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
