import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';
import type { SetupSelection } from '@/data/repositories/sessionSetup';
import { translate } from '@/i18n/translate';
import { useStartSession } from '@/queries/sessionStart';

interface PlayButtonProps {
  title: string;
  selection: SetupSelection;
  /** Replaces the button with a badge that opens the active session. */
  isInFocus: boolean;
}

/** Starts a session in one tap, and opens Focus. */
export function PlayButton({ title, selection, isInFocus }: PlayButtonProps) {
  const openFocus = () => router.navigate('/focus');
  const startSession = useStartSession(openFocus);
  if (isInFocus) {
    return (
      <Touchable onPress={openFocus} style={styles.badgeTarget}>
        <Badge label={translate('focus.inFocus')} />
      </Touchable>
    );
  }
  return (
    <IconButton
      variant="tonal"
      icon="play"
      label={translate('focus.startOnTask', { title })}
      onPress={() => startSession(selection)}
    />
  );
}

const styles = StyleSheet.create({
  badgeTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingRight: 2 },
});
