import { useMutation } from '@tanstack/react-query';

import { shareExport, type ExportKind } from '@/services/export/shareExport';
import { useAccount } from '@/state/AccountContext';

export function useShareExport() {
  const account = useAccount();
  return useMutation({ mutationFn: (kind: ExportKind) => shareExport(account, kind) });
}
