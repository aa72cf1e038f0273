import { useMutation } from '@tanstack/react-query';

import { playHaptic } from '@/components/haptics';
import { resolveSetup, type SetupSelection } from '@/data/repositories/sessionSetup';
import { startSession } from '@/services/sessions/startSession';
import { useAccount } from '@/state/AccountContext';
import { showFinishFirstPrompt } from '@/state/finishFirstPrompt';

/** Returns a function that starts a session at once, asking first when another one is active. */
export function useStartSession(onStarted?: () => void) {
  const account = useAccount();

  function handleStarted() {
    playHaptic('impact');
    onStarted?.();
  }

  return useMutation({
    async mutationFn(selection: SetupSelection) {
      const setup = await account.store.read((context) => resolveSetup(context, selection));
      await startSession(account, setup, {
        onStarted: handleStarted,
        confirmFinish: showFinishFirstPrompt,
      });
    },
  }).mutate;
}
