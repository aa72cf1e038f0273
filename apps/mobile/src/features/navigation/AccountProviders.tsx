import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { showToast } from '@/components/overlays/toasts';
import { ProfileContext, useProfileQuery } from '@/queries/profile';
import { createQueryClient, invalidateOnChange } from '@/queries/queryClient';
import { useSetting } from '@/queries/settings';
import type { Account } from '@/services/auth/account';
import { AccountContext } from '@/state/AccountContext';
import { useDependencies } from '@/state/AppContext';
import { TodayProvider } from '@/state/TodayContext';

import { ReminderNavigation } from '../notifications/ReminderNavigation';
import { APPEARANCE_SETTING, AppearanceProvider } from './AppearanceProvider';

/** Provides everything that exists once for an account, including its own query client. */
export function AccountProviders({ account, children }: { account: Account; children: ReactNode }) {
  const [queryClient] = useState(() =>
    createQueryClient({ showMessage: showToast, reportError: account.dependencies.reportError }),
  );
  useEffect(() => invalidateOnChange(queryClient, account.store), [queryClient, account]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <ProfileProviders>{children}</ProfileProviders>
      </QueryClientProvider>
    </AccountContext>
  );
}

function ProfileProviders({ children }: { children: ReactNode }) {
  const { data: profile, error: profileError } = useProfileQuery();
  const { data: appearance, error: appearanceError } = useSetting(APPEARANCE_SETTING);
  const { setColorScheme } = useDependencies().nativeControls;
  useEffect(() => {
    if (appearance !== 'light' && appearance !== 'dark') return;
    setColorScheme(appearance);
    return () => setColorScheme('unspecified');
  }, [appearance, setColorScheme]);

  const error = profileError ?? appearanceError;
  if (error) throw error;
  if (!profile || !appearance) return null;
  return (
    <ProfileContext value={profile}>
      <TodayProvider timeZone={profile.timezone}>
        <AppearanceProvider appearance={appearance}>
          <OverlayProvider>{children}</OverlayProvider>
          <ReminderNavigation />
        </AppearanceProvider>
      </TodayProvider>
    </ProfileContext>
  );
}
