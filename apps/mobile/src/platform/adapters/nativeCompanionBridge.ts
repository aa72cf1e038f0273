import { requireNativeModule, type NativeModule } from 'expo';

import type { CompanionBridge } from '../companion';

/** Declares modules/companion-bridge/ios/CompanionBridgeModule.swift. */
declare class CompanionBridgeModule extends NativeModule<{ onCommandsQueued: () => void }> {
  listCommands(): Promise<string>;
  publishSnapshot(json: string, commandIds: string[]): Promise<void>;
  hasCredentials(userId: string): Promise<boolean>;
  saveCredentials(json: string): Promise<void>;
  clearAccount(userId: string, keepsCommands: boolean): Promise<void>;
}

const nativeModule = requireNativeModule<CompanionBridgeModule>('CompanionBridge');

export const nativeCompanionBridge: CompanionBridge = {
  listCommands: async () => JSON.parse(await nativeModule.listCommands()),
  publishSnapshot: (snapshot, commandIds) =>
    nativeModule.publishSnapshot(JSON.stringify(snapshot), commandIds),
  subscribe(listener) {
    const subscription = nativeModule.addListener('onCommandsQueued', listener);
    return () => subscription.remove();
  },
  hasCredentials: (userId) => nativeModule.hasCredentials(userId),
  saveCredentials: (credentials) => nativeModule.saveCredentials(JSON.stringify(credentials)),
  clearAccount: (userId, { keepsCommands }) => nativeModule.clearAccount(userId, keepsCommands),
};
