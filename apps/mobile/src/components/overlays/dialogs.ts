import { create } from 'zustand';

import { translate } from '@/i18n/translate';

import type { Theme } from '../theme/themes';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Replaces the app's theme, over an always-dark screen. */
  theme?: Theme;
  onConfirm: () => unknown;
  /** Also runs when the sheet is dismissed. */
  onCancel?: () => unknown;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

/** Asks a question in a sheet. Use it only for what cannot be undone. */
export function requestConfirmation(confirmation: Confirmation): void {
  useConfirmationStore.setState({ confirmation });
}

export function confirmDiscard(onConfirm: () => void, theme?: Theme): void {
  requestConfirmation({
    title: translate('common.discard.title'),
    message: translate('common.discard.message'),
    confirmLabel: translate('common.discard.confirm'),
    cancelLabel: translate('common.discard.cancel'),
    isDestructive: true,
    theme,
    onConfirm,
  });
}
