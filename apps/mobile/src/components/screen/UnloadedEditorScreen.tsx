import type { ComponentProps, ReactNode } from 'react';

import { QueryView } from '../QueryView';
import { ListSkeleton } from '../Skeleton';
import { EditorScreen } from './EditorScreen';

interface UnloadedEditorScreenProps {
  title: string;
  query: ComponentProps<typeof QueryView>['query'];
  skeleton?: ReactNode;
  /** Shown when `query` has found no row. */
  children?: ReactNode;
}

/** Replaces an `EditorScreen` while `query` is loading, has failed or has found no row. */
export function UnloadedEditorScreen({
  title,
  query,
  skeleton = <ListSkeleton />,
  children,
}: UnloadedEditorScreenProps) {
  return (
    <EditorScreen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => children}
      </QueryView>
    </EditorScreen>
  );
}
