import {
  findSnapshotDay,
  type CompanionDay,
  type CompanionSnapshot,
} from '@longarc/core/companion/snapshot';

/** A message that takes the place of a widget's content. */
export interface NoticeViewModel {
  type: 'notice';
  reason: 'signedOut' | 'outOfDate' | 'noTasks' | 'tasksDone' | 'noHabits' | 'noSavedStarts';
}

export function createNotice(reason: NoticeViewModel['reason']): NoticeViewModel {
  return { type: 'notice', reason };
}

/** Calls `buildContent` with the day that contains `now`, or returns why there is none. */
export function buildForCurrentDay<ViewModel>(
  snapshot: CompanionSnapshot | null,
  now: Date,
  buildContent: (snapshot: CompanionSnapshot, day: CompanionDay) => ViewModel,
): ViewModel | NoticeViewModel {
  if (!snapshot) return createNotice('signedOut');
  const day = findSnapshotDay(snapshot, now);
  return day ? buildContent(snapshot, day) : createNotice('outOfDate');
}
