import { translate } from '@/i18n/translate';
import { useDependencies } from '@/state/AppContext';

/** Returns "Apple Health" or "Health Connect". */
export function useHealthProviderName(): string {
  return translate(`health.providers.${useDependencies().healthSource.provider}`);
}
