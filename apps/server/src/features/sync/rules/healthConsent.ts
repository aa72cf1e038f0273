import type { HealthConsent } from '@longarc/core/rows/healthConsent';
import { deriveHealthConsentId, isDerivedId } from '@longarc/core/sync/derivedIds';

import { ChangeRejectedError } from '../rejection';
import type { TableRules } from './tableRules';

export function createHealthConsentRules(): TableRules<HealthConsent> {
  return {
    constrain(_previous, next) {
      // A teammate knows a user's id, and could otherwise occupy the id of that user's consent.
      if (isDerivedId(next.id) && next.id !== deriveHealthConsentId(next.userId, next.metric)) {
        throw new ChangeRejectedError('forbidden', 'This consent belongs to another account.');
      }
      return next;
    },
  };
}
