import type { CompanionCommand } from '@longarc/core/companion/command';
import type { CompanionSnapshot } from '@longarc/core/companion/snapshot';
import { createStore } from 'zustand/vanilla';

interface BridgeState {
  snapshot: CompanionSnapshot | null;
  commands: CompanionCommand[];
  credentials: { userId: string } | null;
}

/** Replaces the Swift side of the companion bridge: it holds the snapshot and a command queue. */
export function createMemoryCompanionBridge() {
  const state = createStore<BridgeState>(() => ({
    snapshot: null,
    commands: [],
    credentials: null,
  }));
  const listeners = new Set<() => void>();

  return {
    state,
    enqueueCommands(...newCommands: CompanionCommand[]) {
      state.setState(({ commands }) => ({ commands: [...commands, ...newCommands] }));
      for (const listener of listeners) listener();
    },
    listCommands: async () => state.getState().commands,
    async publishSnapshot(snapshot: CompanionSnapshot, acknowledgedIds: string[]) {
      state.setState(({ commands }) => ({
        snapshot,
        commands: commands.filter(({ commandId }) => !acknowledgedIds.includes(commandId)),
      }));
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    hasCredentials: async (userId: string) => state.getState().credentials?.userId === userId,
    saveCredentials: async (credentials: { userId: string }) => state.setState({ credentials }),
    async clearAccount(userId: string, { keepsCommands }: { keepsCommands: boolean }) {
      state.setState(({ commands }) => ({
        snapshot: null,
        credentials: null,
        commands: commands.filter((command) => keepsCommands || command.userId !== userId),
      }));
    },
  };
}
