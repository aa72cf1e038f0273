import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { translate } from '@/i18n/translate';

interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const useCurrentToast = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastMessage['action']): void {
  useCurrentToast.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast(message, { label: translate('common.actions.undo'), onPress: onUndo });
}

export function hideToast(): void {
  useCurrentToast.setState({ toast: null });
}
