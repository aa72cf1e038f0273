import type { ReactNode } from 'react';

import type { LargeHeaderProps } from '@/components/screen/LargeHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';

import { TimeZoneOffer } from '../settings/TimeZoneOffer';
import { useSyncRefreshControl } from '../sync/useSyncRefreshControl';
import { TabHeader } from './TabHeader';

interface TabScreenProps extends Omit<LargeHeaderProps, 'children'> {
  /** Icon buttons in the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab that scrolls as a whole. A tab with a virtualized list puts a `TabHeader` in a `Screen`. */
export function TabScreen({ actions, children, ...headerProps }: TabScreenProps) {
  const refreshControl = useSyncRefreshControl();
  return (
    <ScrollScreen
      header={<TabHeader {...headerProps}>{actions}</TabHeader>}
      refreshControl={refreshControl}
    >
      <TimeZoneOffer />
      {children}
    </ScrollScreen>
  );
}
