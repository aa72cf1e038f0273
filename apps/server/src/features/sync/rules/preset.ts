import type { Preset } from '@longarc/core/rows/preset';

import { ChangeRejectedError } from '../rejection';
import type { TableRules } from './tableRules';

export function createPresetRules(): TableRules<Preset> {
  return {
    constrain(previous, next) {
      if (!previous?.builtIn) return { ...next, builtIn: false };
      if (next.deleted) {
        throw new ChangeRejectedError(
          'forbidden',
          'A built-in preset can be edited, but not deleted.',
        );
      }
      return { ...next, builtIn: true, kind: previous.kind };
    },
  };
}
