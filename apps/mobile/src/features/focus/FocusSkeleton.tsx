import { ScrollContent } from '@/components/screen/ScrollContent';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';

import { TimerDial } from './dial/TimerDial';

export function FocusSkeleton() {
  return (
    <ScrollContent footer={<CardSkeleton height={62} />}>
      <TimerDial size="compact" digits="" caption="" />
      <CardSkeleton height={82} />
      <ListSkeleton rowCount={2} />
      <CardSkeleton height={96} />
    </ScrollContent>
  );
}
