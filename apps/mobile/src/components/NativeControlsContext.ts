import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { NativeControls } from '@/platform/nativeControls';

export const NativeControlsContext = createContext<NativeControls | null>(null);

export function useNativeControls(): NativeControls {
  return useRequiredContext(NativeControlsContext, 'NativeControlsContext');
}
