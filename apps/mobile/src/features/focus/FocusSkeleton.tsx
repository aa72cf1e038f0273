import { ScrollContent } from '@/components/screen/ScrollContent';
import { CardSkeleton, ListSkeleton } from '@/components/Skeleton';

import { FocusHeader } from './FocusHeader';
import { TimerDial } from './dial/TimerDial';

export function FocusSkeleton() {
  return (
    <>
      <FocusHeader />
      <ScrollContent>
        <TimerDial size="compact" digits="" caption="" />
        <CardSkeleton height={82} />
        <ListSkeleton rowCount={2} />
      </ScrollContent>
    </>
  );
}
