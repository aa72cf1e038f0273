import { useState } from 'react';

import { useProfile } from '@/queries/profile';

export const PROJECT_SCOPES = ['personal', 'shared', 'teams'] as const;

export type ProjectScope = (typeof PROJECT_SCOPES)[number];

/** The list that the Projects view shows. Basic mode has personal projects only. */
export function useProjectScope() {
  const canChooseScope = useProfile().mode === 'advanced';
  const [selectedScope, selectScope] = useState<ProjectScope>('personal');
  return { scope: canChooseScope ? selectedScope : 'personal', canChooseScope, selectScope };
}
