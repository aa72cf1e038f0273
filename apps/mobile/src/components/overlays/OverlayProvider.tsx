import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { ConfirmationSheet } from './ConfirmationSheet';
import { useConfirmationStore } from './dialogs';
import { useHasOpenSheet } from './sheetStack';
import { hideToast } from './toasts';
import { ToastView } from './ToastView';

/** Hosts sheets and toasts above its children. No route is a native modal, which would cover them. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const hasOpenSheet = useHasOpenSheet();
  useEffect(() => dismissOverlays, []);

  return (
    <>
      <PortalProvider>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={{ flex: 1, backgroundColor: colors.background }}
        >
          {children}
        </View>
        <ConfirmationSheet />
      </PortalProvider>
      <ToastView />
    </>
  );
}

/** Keeps the text and actions of one account from outliving its sign-out. */
function dismissOverlays() {
  hideToast();
  useConfirmationStore.setState({ confirmation: null });
}
