import type { CompanionAction } from '@longarc/core/companion/command';
import { createMemoryCompanionBridge } from '@longarc/dev/standIns/memoryCompanionBridge';

import { previewClock } from './previewClock';

export const previewCompanionBridge = createMemoryCompanionBridge();

export function sendWatchActions(userId: string, actions: CompanionAction[]): void {
  const commands = actions.map((action) => ({
    ...action,
    commandId: crypto.randomUUID(),
    userId,
    occurredAtMs: previewClock.now().getTime(),
    source: 'watch' as const,
  }));
  previewCompanionBridge.enqueueCommands(...commands);
}
