import { LargeHeader, type LargeHeaderProps } from '@/components/screen/LargeHeader';

import { OfflineBadge } from '../sync/OfflineBadge';
import { RejectedChangesNotice } from '../sync/RejectedChangesNotice';

export function TabHeader({ children, ...props }: LargeHeaderProps) {
  return (
    <>
      <LargeHeader {...props} badge={<OfflineBadge />}>
        {children}
      </LargeHeader>
      <RejectedChangesNotice />
    </>
  );
}
