import type { TokenPair } from '@longarc/core/api/auth';
import type { CompanionAction, CompanionCommand } from '@longarc/core/companion/command';
import type { CompanionSnapshot } from '@longarc/core/companion/snapshot';

export interface CompanionCredentials {
  apiUrl: string;
  userId: string;
  tokens: TokenPair;
}

/**
 * The Swift code behind the watch, the Live Activity and the iOS widgets. It runs while JavaScript
 * does not, so it queues its commands.
 */
export interface CompanionBridge {
  /** Lists the unacknowledged commands, oldest first. The caller validates them. */
  listCommands(): Promise<{ commandId: string }[]>;
  /** Replaces the snapshot and removes the commands that it includes, in one step. */
  publishSnapshot(snapshot: CompanionSnapshot, acknowledgedCommandIds: string[]): Promise<void>;
  /** Calls `listener` when commands are queued. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  hasCredentials(userId: string): Promise<boolean>;
  saveCredentials(credentials: CompanionCredentials): Promise<void>;
  /** Erases the snapshot and the credentials, on the watch too. */
  clearAccount(userId: string, options: { keepsCommands: boolean }): Promise<void>;
}

/** A tap on a surface that was drawn for `userId`. */
export type SurfaceAction = CompanionAction & Pick<CompanionCommand, 'userId' | 'source'>;

/** A surface that JavaScript draws itself, as on Android. */
export interface CompanionSurface {
  /** `snapshot` is null after a sign-out. */
  renderSnapshot(snapshot: CompanionSnapshot | null): Promise<void>;
  /** Called as the bundle loads, because a tap can start JavaScript without rendering the app. */
  registerActionHandler(
    handleAction: (action: SurfaceAction) => Promise<void>,
    loadSnapshot: () => Promise<CompanionSnapshot | null>,
  ): void;
}

export const WIDGET_KINDS = ['Focus', 'Today', 'Habits', 'SavedStarts'] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

export interface Companion {
  bridge: CompanionBridge | null;
  surfaces: CompanionSurface[];
  /** Asks the Android launcher to add a widget. Resolves to false when it does not support that. */
  pinWidget?: (kind: WidgetKind) => Promise<boolean>;
}
