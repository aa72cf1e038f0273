import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme/tokens';
import { translate } from '@/i18n/translate';
import { useAuthState } from '@/state/AppContext';

export function WelcomeScreen() {
  const { signOutReason } = useAuthState();
  const isSignInExpired = signOutReason === 'expired';
  return (
    <ScrollScreen
      appearance="gradient"
      footer={
        <>
          <Button
            variant={isSignInExpired ? 'secondary' : 'primary'}
            label={translate('auth.welcome.createAccount')}
            onPress={() => router.navigate('/sign-up')}
          />
          <Button
            variant={isSignInExpired ? 'primary' : 'secondary'}
            label={translate('auth.signIn.submit')}
            onPress={() => router.navigate('/sign-in')}
          />
        </>
      }
    >
      <View style={styles.brand}>
        <BrandMark size={156} />
        <Text role="heading" variant="display" style={styles.name}>
          {translate('common.appName')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          {translate('auth.welcome.tagline')}
        </Text>
      </View>
      {isSignInExpired && <Banner message={translate('auth.welcome.expired')} />}
      {signOutReason === 'accountDeleted' && (
        <Banner
          tone="primary"
          icon="checkmark-circle-outline"
          message={translate('auth.welcome.accountDeleted')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: 40, marginBottom: SPACE.sm },
  tagline: { fontSize: 18, lineHeight: 27 },
});
