import { LIMITS } from '@longarc/core/limits';
import type { FocusSession } from '@longarc/core/rows/focusSession';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { TextInput } from '@/components/forms/TextInput';
import { createStyleHook } from '@/components/theme/ThemeProvider';
import { CORNER_RADIUS, SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useUpdateSession } from '@/queries/sessions';

const SAVE_DEBOUNCE_MS = 600;

/** Saves the note after each pause in typing and on unmount, so that dismissing loses nothing. */
export function SessionNoteInput({ session }: { session: FocusSession }) {
  const styles = useStyles();
  const updateSession = useUpdateSession();
  const [text, setText] = useState(session.note ?? '');
  const savedText = useRef(text);

  const saveNote = useEffectEvent(() => {
    if (text === savedText.current) return;
    updateSession.mutate(
      { id: session.id, note: text.trim() || null },
      { onSuccess: () => (savedText.current = text) },
    );
  });
  useEffect(() => {
    const timer = setTimeout(() => saveNote(), SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveNote(), []);

  return (
    <TextInput
      multiline
      aria-label={translate('history.note')}
      placeholder={translate('focus.result.notePlaceholder')}
      maxLength={LIMITS.longTextLength}
      value={text}
      onChangeText={setText}
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    minHeight: 72,
    maxHeight: 160,
    padding: SPACE.lg,
    paddingTop: SPACE.lg,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.surface,
  },
}));
