import type { Preset } from '../rows/preset';

interface PresetHints {
  /** The preset that was asked for, or else the one last used for the same task or goal. */
  preferredPresetId?: string | null;
  estimateMin?: number | null;
  lastUsedPresetId?: string | null;
}

/** Returns the preferred preset, else the one nearest `estimateMin`, else the last used, else Deep work. */
export function choosePreset(
  presets: Preset[],
  { preferredPresetId, estimateMin, lastUsedPresetId }: PresetHints,
): Preset | undefined {
  return (
    presets.find(({ id }) => id === preferredPresetId) ??
    (estimateMin ? findNearestPreset(presets, estimateMin) : undefined) ??
    presets.find(({ id }) => id === lastUsedPresetId) ??
    presets.find(({ kind }) => kind === 'deep')
  );
}

/** Of two presets that are equally near, returns the longer one, which fits the whole estimate. */
function findNearestPreset(presets: Preset[], estimateMin: number): Preset | undefined {
  const getDistance = ({ durationMin }: Preset) => Math.abs(durationMin - estimateMin);
  return [...presets].sort(
    (a, b) => getDistance(a) - getDistance(b) || b.durationMin - a.durationMin,
  )[0];
}
