import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from './Screen';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

interface ScrollScreenProps extends ScreenProps, ScrollContentProps {
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
}

export function ScrollScreen({ appearance, header, ...contentProps }: ScrollScreenProps) {
  return (
    <Screen appearance={appearance}>
      {header}
      <ScrollContent {...contentProps} />
    </Screen>
  );
}
