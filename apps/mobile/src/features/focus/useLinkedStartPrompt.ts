import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { playHaptic } from '@/components/haptics';
import { findActiveSession } from '@/data/repositories/sessionSummaries';
import { resolveSourceSetup, type SetupSource } from '@/queries/sessionSetup';
import { startSession } from '@/services/sessions/startSession';
import { useAccount } from '@/state/AccountContext';
import { showFinishFirstPrompt } from '@/state/finishFirstPrompt';

type PromptParams = Partial<Record<'prompt' | 'taskId' | 'savedStartId', string>>;

/**
 * Handles `prompt=finishFirst`, the link of a widget's start button during a session. Only the
 * user's answer starts anything: without an active session the link just preselects.
 */
export function useLinkedStartPrompt(): void {
  const account = useAccount();
  const { prompt, taskId, savedStartId } = useLocalSearchParams<PromptParams>();

  const { mutate: promptToStart } = useMutation({
    async mutationFn(source: SetupSource) {
      const activeSession = await account.store.read(findActiveSession);
      // Without the parameter, the same link prompts again.
      router.setParams({ prompt: undefined });
      if (!activeSession || !(await showFinishFirstPrompt(activeSession))) return;

      const setup = await account.store.read((context) => resolveSourceSetup(context, source));
      await startSession(account, setup, {
        onStarted: () => playHaptic('impact'),
        confirmFinish: async (session) =>
          session.id === activeSession.id || showFinishFirstPrompt(session),
      });
    },
  });

  useEffect(() => {
    if (prompt === 'finishFirst') promptToStart({ taskId, savedStartId });
  }, [prompt, taskId, savedStartId, promptToStart]);
}
