import { SvgWidget } from 'react-native-android-widget';

// Each function returns SVG markup for a view box of 24 by 24.

const ICON_SHAPES = {
  alert: '<path d="M12 5v9M12 19v.1"/>',
  bookmark: '<path d="M6 4h12v17l-6-5-6 5z"/>',
  check: '<path d="M5 13l4.5 4.5L19 7"/>',
  heart:
    '<path fill="currentColor" d="M12 20c-5-3.5-8-6.5-8-10.5a4.2 4.2 0 0 1 8-1.7 4.2 4.2 0 0 1 8 1.7c0 4-3 7-8 10.5z"/>',
  leaf: '<path d="M4 4c9 0 15 2 15 9a6 6 0 0 1-6 6C7 19 4 13 4 4zM10 10l11 11"/>',
  minus: '<path d="M6 12h12"/>',
  pause: '<path stroke-width="3.5" d="M8.5 6v12M15.5 6v12"/>',
  person: '<circle cx="12" cy="7.5" r="4"/><path d="M4 21c1-8 15-8 16 0z"/>',
  play: '<path fill="currentColor" d="M8 5.5v13L19 12z"/>',
  plus: '<path d="M12 5v14M5 12h14"/>',
  refresh: '<path d="M20 13a8 8 0 1 1-8-8h3M12.5 2l3 3-3 3"/>',
  sun: '<circle cx="12" cy="12" r="4"/><path d="M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M19 19l-1.4-1.4M5 19l1.4-1.4M19 5l-1.4 1.4"/>',
  timer: '<circle cx="12" cy="13" r="8"/><path d="M12 9v4M10 2h4"/>',
};

export type WidgetIconName = keyof typeof ICON_SHAPES;

export function drawIcon(name: WidgetIconName, color: string, scale = 1): string {
  const offset = 12 * (1 - scale);
  const transform = `translate(${offset} ${offset}) scale(${scale})`;
  return `<g transform="${transform}" color="${color}" stroke="${color}" stroke-width="2">${ICON_SHAPES[name]}</g>`;
}

export function drawDisc(color: string): string {
  return `<circle cx="12" cy="12" r="12" fill="${color}"/>`;
}

/** Draws clockwise from 12 o'clock to `fraction` of a turn, `inset` from the edge. */
export function drawArc(color: string, strokeWidth: number, fraction = 1, inset = 0): string {
  if (fraction === 0) return '';
  const radius = 12 - inset - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const dashes = `${circumference * fraction} ${circumference}`;
  // A path has an explicit start. SVG renderers disagree on where a <circle> begins.
  const halfTurn = `A${radius} ${radius} 0 0 1 12`;
  const path = `M12 ${12 - radius}${halfTurn} ${12 + radius}${halfTurn} ${12 - radius}`;
  return `<path d="${path}" stroke="${color}" stroke-width="${strokeWidth}" stroke-dasharray="${dashes}"/>`;
}

/** Shows `layers` of markup, the first one at the back. */
export function WidgetGraphic({ size, layers }: { size: number; layers: string[] }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke-linecap="round" stroke-linejoin="round">${layers.join('')}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}
