import { companionActionSchema, type CompanionAction } from '@longarc/core/companion/command';
import type { CompanionSetup, CompanionSnapshot } from '@longarc/core/companion/snapshot';
import { z } from 'zod';

import type { SurfaceAction } from '@/platform/companion';
import { createLinkUrl } from '@/platform/links';

/** The click props of react-native-android-widget, which handles `OPEN_URI` without JavaScript. */
export type WidgetTap =
  | { clickAction: 'OPEN_URI'; clickActionData: { uri: string } }
  | { clickAction: 'RUN_ACTION'; clickActionData: z.output<typeof actionDataSchema> };

// The action is JSON text because the data passes through an Android Bundle.
const actionDataSchema = z.object({ userId: z.string(), actionJson: z.string() });

export function createLinkTap(path: string): WidgetTap {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: createLinkUrl(path) } };
}

export function createActionTap({ userId }: CompanionSnapshot, action: CompanionAction): WidgetTap {
  return {
    clickAction: 'RUN_ACTION',
    clickActionData: { userId, actionJson: JSON.stringify(action) },
  };
}

/** Starts `setup`. During a session it opens the finish-first prompt for `linkQuery` instead. */
export function createStartTap(
  snapshot: CompanionSnapshot,
  setup: CompanionSetup,
  linkQuery: string,
): WidgetTap {
  return snapshot.session
    ? createLinkTap(`/focus?${linkQuery}&prompt=finishFirst`)
    : createActionTap(snapshot, { type: 'startSession', setup });
}

/** Reads the `clickActionData` that `createActionTap` wrote. */
export function parseTapAction(clickActionData: unknown): SurfaceAction {
  const { userId, actionJson } = actionDataSchema.parse(clickActionData);
  return { ...companionActionSchema.parse(JSON.parse(actionJson)), userId, source: 'widget' };
}
