import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '@/i18n/translate';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MIN_TARGET_SIZE, SPACE } from '../theme/tokens';
import { navigateBack } from './navigateBack';

interface NavigationBarProps {
  /** A title, or any content to centre. */
  title?: ReactNode;
  /** Whether the screen slid up from the bottom, so that its button points down. */
  isModal?: boolean;
  onBack?: () => void;
  /** Icon buttons. */
  children?: ReactNode;
}

/** The header of a screen that was opened from another. */
export function NavigationBar({
  title,
  isModal = false,
  onBack = navigateBack,
  children,
}: NavigationBarProps) {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'chevron-down' : 'chevron-back'}
        label={translate(isModal ? 'common.actions.close' : 'common.actions.back')}
        onPress={onBack}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="headline" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1, alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    minWidth: MIN_TARGET_SIZE,
  },
});
