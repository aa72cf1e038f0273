import { useMutation } from '@tanstack/react-query';

import { useAuthService } from '@/state/AppContext';

export function useSignOut() {
  return useMutation({ mutationFn: useAuthService().signOut });
}
