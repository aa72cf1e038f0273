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
export function showFinishFirstPrompt(activeSession: SessionSummary): Promise<boolean> {
  resolveFinishFirstPrompt(false);
  return new Promise((resolve) =>
    useFinishFirstPrompt.setState({ prompt: { activeSession, resolve } }),
  );
}

export function resolveFinishFirstPrompt(finishesActiveSession: boolean): void {
  useFinishFirstPrompt.getState().prompt?.resolve(finishesActiveSession);
  clearFinishFirstPrompt();
}

export function clearFinishFirstPrompt(): void {
  useFinishFirstPrompt.setState({ prompt: null });
}
