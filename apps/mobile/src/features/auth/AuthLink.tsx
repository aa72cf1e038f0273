import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { MIN_TARGET_SIZE } from '@/components/theme/tokens';
import { Touchable, type TouchableProps } from '@/components/Touchable';

interface AuthLinkProps extends Pick<TouchableProps, 'role' | 'disabled' | 'onPress'> {
  question: string;
  label: string;
}

/** The alternative to a form's main button: a question, and the action that answers it. */
export function AuthLink({ question, label, role = 'link', ...props }: AuthLinkProps) {
  return (
    <Touchable role={role} {...props} style={styles.link}>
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
