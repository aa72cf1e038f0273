import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { Touchable } from '@/components/Touchable';

/** Switches between Sign up and Sign in. */
export function AuthLink({
  question,
  label,
  href,
}: {
  question: string;
  label: string;
  href: string;
}) {
  return (
    <Touchable role="link" onPress={() => router.replace(href)} style={styles.link}>
      <Text variant="subhead" color="textSecondary" align="center">
        {question}{' '}
        <Text variant="subhead" weight="bold" color="primary">
          {label}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
