import type { CompanionAction } from '@longarc/core/companion/command';
import {
  findSnapshotDay,
  type CompanionSetup,
  type CompanionSnapshot,
} from '@longarc/core/companion/snapshot';
import { useState } from 'react';
import { useStore } from 'zustand';

import { previewClock } from '../standIns/previewClock';
import { previewCompanionBridge, sendWatchActions } from '../standIns/previewCompanionBridge';
import { WatchDay } from './WatchDay';

export function WatchSection() {
  const snapshot = useStore(previewCompanionBridge.state, (state) => state.snapshot);
  // Closed, it renders no task titles that a test's query for the app's own text would match.
  const [isOpen, setIsOpen] = useState(false);
  return (
    <section aria-label="Watch stand-in">
      <h2>Watch stand-in</h2>
      <p>Not the watch app. It reads the same snapshots and sends the same commands.</p>
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        {isOpen ? 'Hide controls' : 'Show controls'}
      </button>
      {isOpen && (snapshot ? <WatchControls snapshot={snapshot} /> : <p>Signed out</p>)}
    </section>
  );
}

function WatchControls({ snapshot }: { snapshot: CompanionSnapshot }) {
  const { session, presets, savedStarts, userId } = snapshot;
  const [requestedSetup, setRequestedSetup] = useState<CompanionSetup | null>(null);
  const day = findSnapshotDay(snapshot, previewClock.now());
  const startOptions = [
    ...presets.map((preset) => ({ ...preset, label: preset.setup.name })),
    ...savedStarts,
  ];

  function sendActions(...actions: CompanionAction[]) {
    setRequestedSetup(null);
    sendWatchActions(userId, actions);
  }

  function startSession(setup: CompanionSetup) {
    if (session) setRequestedSetup(setup);
    else sendActions({ type: 'startSession', setup });
  }

  function renderSession() {
    if (!session) return <p>No session</p>;
    const sessionId = session.id;
    const finishAction = { type: 'finishSession', sessionId, energy: null } as const;
    const isPaused = session.state === 'paused';
    return (
      <>
        <p>
          <strong>{session.setup.name}</strong> ({session.state})
        </p>
        {requestedSetup ? (
          <div role="alert">
            <p>Finish your current session first?</p>
            <button
              onClick={() =>
                sendActions(finishAction, { type: 'startSession', setup: requestedSetup })
              }
            >
              Finish and start
            </button>
            <button onClick={() => setRequestedSetup(null)}>Keep going</button>
          </div>
        ) : (
          <p>
            <button
              onClick={() =>
                sendActions({ type: isPaused ? 'resumeSession' : 'pauseSession', sessionId })
              }
            >
              {isPaused ? 'Resume' : 'Pause'}
            </button>
            <button onClick={() => sendActions(finishAction)}>Finish</button>
          </p>
        )}
      </>
    );
  }

  return (
    <>
      {renderSession()}
      {startOptions.map(({ id, label, setup }) => (
        <button key={id} onClick={() => startSession(setup)}>
          Start {label}
        </button>
      ))}
      {day && <WatchDay day={day} onAction={sendActions} onStart={startSession} />}
    </>
  );
}
