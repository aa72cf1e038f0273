import type { CompanionSetup, CompanionSnapshot } from '@longarc/core/companion/snapshot';

import { formatMinutes } from '@/i18n/numbers';
import { translate } from '@/i18n/translate';

import { buildForCurrentDay, createNotice, type NoticeViewModel } from './notice';
import { createLinkTap, createStartTap, type WidgetTap } from './widgetTap';

const MAX_SAVED_START_COUNT = 4;

export interface SavedStartViewModel {
  id: string;
  name: string;
  detail: string;
  color: string | null;
  isInFocus: boolean;
  tap: WidgetTap;
}

type SavedStartsViewModel =
  { type: 'savedStarts'; savedStarts: SavedStartViewModel[] } | NoticeViewModel;

export function buildSavedStartsViewModel(
  snapshot: CompanionSnapshot | null,
  now: Date,
): SavedStartsViewModel {
  return buildForCurrentDay(snapshot, now, buildSavedStartList);
}

function buildSavedStartList(snapshot: CompanionSnapshot): SavedStartsViewModel {
  if (snapshot.savedStarts.length === 0) return createNotice('noSavedStarts');
  const savedStarts = snapshot.savedStarts
    .slice(0, MAX_SAVED_START_COUNT)
    .map(({ id, label, color, setup }) => {
      const isInFocus = snapshot.session !== null && hasSameLinks(snapshot.session.setup, setup);
      return {
        id,
        name: label,
        detail: isInFocus ? translate('widgets.inFocus') : formatMinutes(setup.plannedMin),
        color,
        isInFocus,
        tap: isInFocus
          ? createLinkTap('/focus')
          : createStartTap(snapshot, setup, `savedStartId=${id}`),
      };
    });
  return { type: 'savedStarts', savedStarts };
}

function hasSameLinks(setup: CompanionSetup, otherSetup: CompanionSetup): boolean {
  return (
    setup.presetId === otherSetup.presetId &&
    setup.taskId === otherSetup.taskId &&
    setup.resolvedGoalId === otherSetup.resolvedGoalId
  );
}
