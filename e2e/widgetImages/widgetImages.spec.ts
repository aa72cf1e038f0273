import { fileURLToPath } from 'node:url';

import { test } from '../support/fixtures';
import {
  buildSampleSnapshot,
  getWidget,
  PANEL_OPTIONS,
  setWidgetSnapshot,
  showWidgets,
  WIDGET_KINDS,
} from '../support/widgets';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../apps/mobile/assets/widgets', import.meta.url),
);

/** Leaves the corners transparent, and puts the widgets on whole pixels. */
const CAPTURE_STYLE = `
  html, body, .preview { background: none !important; }
  .phone, .panel { visibility: hidden; }
  .widgets { position: fixed; top: 0; right: 0; width: 324px; visibility: visible; }
`;

test('saves the images of the Android picker and the help page', async ({ openDevice }) => {
  const page = await openDevice(null, PANEL_OPTIONS);
  await setWidgetSnapshot(page, buildSampleSnapshot());

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    for (const kind of WIDGET_KINDS) {
      await showWidgets(page, kind === 'Focus' ? 'Small' : 'Wide');
      await getWidget(page, kind).screenshot({
        path: `${OUTPUT_DIRECTORY}/${kind}-${colorScheme}.png`,
        omitBackground: true,
        style: CAPTURE_STYLE,
      });
    }
  }
});
