import { describe, expect, it } from 'vitest';

import commands from '../../../test/fixtures/companionCommands.json';
import snapshot from '../../../test/fixtures/companionSnapshot.json';
import sessionCases from '../../../test/fixtures/sessionCases.json';
import { calculateFocusedSec, calculateRemainingSec } from '../../sessions/timing';
import {
  createRunningTiming,
  finishSession,
  pauseSession,
  resumeSession,
} from '../../sessions/transitions';
import { companionCommandSchema } from '../command';
import { toSessionTiming } from '../sessionTiming';
import { companionSnapshotSchema, findSnapshotDay } from '../snapshot';

// SharedFixtureTests.swift reads the same three files.

const TRANSITIONS = { pause: pauseSession, resume: resumeSession, finish: finishSession };

describe('session cases', () => {
  it.each(sessionCases)('$name', ({ startedAt, steps, now, expected }) => {
    const session = steps.reduce(
      (timing, { action, occurredAt }) => TRANSITIONS[action](timing, new Date(occurredAt)),
      createRunningTiming(new Date(startedAt)),
    );

    expect({ ...session, focusedSec: calculateFocusedSec(session, new Date(now)) }).toMatchObject(
      expected,
    );
  });
});

it.each(commands)('parses $type as Swift encodes it', (command) => {
  expect(companionCommandSchema.parse(command)).toMatchObject(command);
});

describe('the snapshot that Swift decodes', () => {
  it('has exactly the fields of the schema', () => {
    expect(companionSnapshotSchema.parse(snapshot)).toStrictEqual(snapshot);
  });

  it('gives the remaining time that Swift shows', () => {
    const timing = toSessionTiming(snapshot.session);

    expect(calculateRemainingSec(timing, new Date('2027-01-14T09:00:00Z'))).toBe(31 * 60 + 24);
  });

  it('moves to the next day at midnight', () => {
    expect(findSnapshotDay(snapshot, new Date('2027-01-15T00:00:00Z')).date).toBe('2027-01-15');
  });

  it('has no day after its last one', () => {
    expect(findSnapshotDay(snapshot, new Date('2027-01-16T00:00:00Z'))).toBeNull();
  });
});
