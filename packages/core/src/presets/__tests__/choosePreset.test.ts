import { expect, it } from 'vitest';

import { buildPreset } from '../../../test/builders';
import { BUILT_IN_PRESETS } from '../builtInPresets';
import { choosePreset } from '../choosePreset';

const presets = BUILT_IN_PRESETS.map((values) => buildPreset(values));
const [deep, creative, admin] = presets;

it('prefers the preset last used for the task to its estimate', () => {
  expect(choosePreset(presets, { preferredPresetId: admin.id, estimateMin: 50 })).toBe(admin);
});

it('prefers the preset nearest the estimate to the last used one', () => {
  expect(choosePreset(presets, { estimateMin: 25, lastUsedPresetId: admin.id })).toBe(creative);
});

it('takes the longer of two presets that are equally near the estimate', () => {
  expect(choosePreset([creative, deep], { estimateMin: 40 })).toBe(deep);
});

it('takes the last used preset when there is no estimate', () => {
  expect(choosePreset(presets, { lastUsedPresetId: admin.id })).toBe(admin);
});

it('falls back to Deep work when the hinted presets are deleted', () => {
  const { id } = buildPreset();

  expect(choosePreset(presets, { preferredPresetId: id, lastUsedPresetId: id })).toBe(deep);
});
