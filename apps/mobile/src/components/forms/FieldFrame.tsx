import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/ThemeProvider';
import { CORNER_RADIUS } from '../theme/tokens';
import { FieldMessage } from './FieldMessage';

interface FieldFrameProps {
  error?: string;
  hint?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The outlined box of a form field, with its error or hint under it. */
export function FieldFrame({ error, hint, isFocused, children }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}
      >
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderWidth: 1.5,
    borderColor: colors.separator,
    borderRadius: CORNER_RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary },
  invalidFrame: { borderColor: colors.error },
}));
