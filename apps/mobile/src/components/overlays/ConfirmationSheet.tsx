import { StyleSheet, View } from 'react-native';

import { translate } from '@/i18n/translate';

import { Button } from '../Button';
import { Text } from '../Text';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { SPACE } from '../theme/tokens';
import { useConfirmationStore } from './dialogs';
import { Sheet } from './Sheet';

export function ConfirmationSheet() {
  const appTheme = useTheme();
  const { confirmation } = useConfirmationStore();
  if (!confirmation) return null;

  function submitAnswer(callback?: () => unknown) {
    useConfirmationStore.setState({ confirmation: null });
    callback?.();
  }

  return (
    <ThemeProvider theme={confirmation.theme ?? appTheme}>
      <Sheet title={confirmation.title} onClose={() => submitAnswer(confirmation.onCancel)}>
        <Text color="textSecondary" style={styles.message}>
          {confirmation.message}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => submitAnswer(confirmation.onConfirm)}
          />
          <Button
            variant="secondary"
            label={confirmation.cancelLabel ?? translate('common.actions.cancel')}
            onPress={() => submitAnswer(confirmation.onCancel)}
          />
        </View>
      </Sheet>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -SPACE.xs, paddingHorizontal: SPACE.xs },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
});
