import { CardSkeleton } from '@/components/Skeleton';

export function EntrySkeleton() {
  return <CardSkeleton height={330} />;
}
