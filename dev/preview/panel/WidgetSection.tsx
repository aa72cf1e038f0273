import { useState } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { WIDGET_KINDS } from '@/platform/companion';
import { createWidgetElements } from '@/widgets/createWidgetElements';

import { previewClock } from '../standIns/previewClock';
import { previewWidgetState } from '../standIns/previewWidgets';
import { WidgetElement } from './WidgetElement';

const SIZES = [
  { name: 'Smallest', width: 140, height: 140 },
  { name: 'Small', width: 158, height: 160 },
  { name: 'Wide', width: 324, height: 160 },
  { name: 'Large', width: 324, height: 240 },
];

export function WidgetSection() {
  // Hidden, it renders no task titles that a test's query for the app's own text would match.
  const [sizeName, setSizeName] = useState('Hidden');
  const size = SIZES.find(({ name }) => name === sizeName);
  return (
    <section aria-label="Widget stand-in">
      <h2>Widget stand-in</h2>
      <p>The Android widgets’ own views and taps, drawn as HTML.</p>
      <select
        aria-label="Widget size"
        value={sizeName}
        onChange={(event) => setSizeName(event.target.value)}
      >
        <option>Hidden</option>
        {SIZES.map(({ name }) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      {size && <WidgetList width={size.width} height={size.height} />}
    </section>
  );
}

function WidgetList({ width, height }: { width: number; height: number }) {
  const { snapshot } = useStore(previewWidgetState);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const props = { snapshot, clock: previewClock, width, height };
  return (
    <div className="widgets">
      {WIDGET_KINDS.map((kind) => (
        <div key={kind} role="group" aria-label={`${kind} widget`} style={{ width, height }}>
          <WidgetElement element={createWidgetElements(kind, props)[colorScheme]} />
        </div>
      ))}
    </div>
  );
}
