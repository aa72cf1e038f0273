import type { CompanionSnapshot } from '@longarc/core/companion/snapshot';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { z } from 'zod';

import { createWidgetElements } from '@/widgets/createWidgetElements';
import { parseTapAction } from '@/widgets/viewModels/widgetTap';

import { WIDGET_KINDS, type CompanionSurface, type WidgetKind } from '../companion';
import { deviceClock } from './deviceClock';

const widgetKindSchema = z.enum(WIDGET_KINDS);

export const androidWidgets: CompanionSurface = {
  async renderSnapshot(snapshot) {
    const renderWidget = (widgetInfo: WidgetInfo) => createElements(widgetInfo, snapshot);
    await Promise.all(
      WIDGET_KINDS.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
    );
  },

  registerActionHandler(handleAction, loadSnapshot) {
    registerWidgetTaskHandler(
      async ({ widgetAction, widgetInfo, clickActionData, renderWidget }) => {
        if (widgetAction === 'WIDGET_DELETED') return;
        if (widgetAction === 'WIDGET_CLICK') return handleAction(parseTapAction(clickActionData));
        renderWidget(createElements(widgetInfo, await loadSnapshot()));
      },
    );
  },
};

export function pinAndroidWidget(widgetName: WidgetKind): Promise<boolean> {
  return requestPinWidget({ widgetName });
}

function createElements(
  { widgetName, width, height }: WidgetInfo,
  snapshot: CompanionSnapshot | null,
) {
  const kind = widgetKindSchema.parse(widgetName);
  return createWidgetElements(kind, { snapshot, clock: deviceClock, width, height });
}
