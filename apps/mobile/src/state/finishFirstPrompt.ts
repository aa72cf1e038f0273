import { create } from 'zustand';

import type { SessionSummary } from '@/data/repositories/sessionSummaries';

interface FinishFirstPrompt {
  activeSession: SessionSummary;
  resolve: (finishesActiveSession: boolean) => void;
}

export const useFinishFirstPrompt = create<{ prompt: FinishFirstPrompt | null }>(() => ({
  prompt: null,
}));

/** Asks whether to finish `activeSession` for a new one. A question that is still open is declined. */
export function askToFinishFirst(activeSession: SessionSummary): Promise<boolean> {
  answerFinishFirst(false);
  return new Promise((resolve) =>
    useFinishFirstPrompt.setState({ prompt: { activeSession, resolve } }),
  );
}

export function answerFinishFirst(finishesActiveSession: boolean): void {
  useFinishFirstPrompt.getState().prompt?.resolve(finishesActiveSession);
  clearFinishFirstPrompt();
}

export function clearFinishFirstPrompt(): void {
  useFinishFirstPrompt.setState({ prompt: null });
}
