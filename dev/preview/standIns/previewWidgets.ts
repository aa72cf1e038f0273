import type { CompanionSnapshot } from '@longarc/core/companion/snapshot';
import { createStore } from 'zustand/vanilla';

import { queueLink } from '@/features/navigation/pendingLink';
import type { CompanionSurface, SurfaceAction } from '@/platform/companion';
import { createLinkUrl } from '@/platform/links';
import { parseTapAction, type WidgetTap } from '@/widgets/viewModels/widgetTap';

interface WidgetState {
  snapshot: CompanionSnapshot | null;
  handleAction?: (action: SurfaceAction) => Promise<void>;
}

export const previewWidgetState = createStore<WidgetState>(() => ({ snapshot: null }));

/** Replaces the Android launcher. */
export const previewWidgets: CompanionSurface = {
  renderSnapshot: async (snapshot) => previewWidgetState.setState({ snapshot }),
  registerActionHandler: (handleAction) => previewWidgetState.setState({ handleAction }),
};

export async function handleWidgetTap({ clickAction, clickActionData }: WidgetTap): Promise<void> {
  if (clickAction === 'OPEN_URI') queueLink(clickActionData.uri.replace(createLinkUrl(''), ''));
  else await previewWidgetState.getState().handleAction?.(parseTapAction(clickActionData));
}
