import { randomUUID } from 'node:crypto';

import { buildRunningSession, buildTask, TEST_USER_ID } from '@longarc/core/test/builders';
import { createMemoryCompanionBridge } from '@longarc/dev/standIns/memoryCompanionBridge';
import { buildCommand, buildStartAction, waitForState } from '@test/companionCommands';
import { createErrorReply } from '@test/inMemoryServer';
import { createSignedInApp } from '@test/testApp';

import { updateRow } from '@/data/repositories/rows';

import { runSurfaceAction } from '../runSurfaceAction';

const task = buildTask({ plannedDate: '2027-01-14' });
const session = buildRunningSession({ startedAt: '2027-01-14T08:00:00.000Z' });
const completeCommand = buildCommand('08:10', {
  type: 'setTaskStatus',
  taskId: task.id,
  status: 'done',
});

describe('with the native bridge', () => {
  async function createApp() {
    const bridge = createMemoryCompanionBridge();
    const app = await createSignedInApp({
      rows: { task: [task] },
      dependencies: { companion: { bridge, surfaces: [] } },
    });
    await waitForState(
      bridge.state,
      ({ snapshot, credentials }) => credentials && snapshot?.presets.length,
    );
    return { ...app, bridge };
  }

  it('publishes a snapshot after an edit', async () => {
    const { bridge, store } = await createApp();
    const previousSnapshot = bridge.state.getState().snapshot;

    await store.write((transaction) =>
      updateRow(transaction, 'task', task.id, { title: 'Call the bank' }),
    );

    const { snapshot } = await waitForState(
      bridge.state,
      (state) => state.snapshot !== previousSnapshot,
    );
    expect(snapshot.days[0].tasks[0].title).toBe('Call the bank');
  });

  it('acknowledges a command with a snapshot that includes it', async () => {
    const { bridge } = await createApp();

    bridge.enqueueCommands(completeCommand);

    const { snapshot } = await waitForState(bridge.state, ({ commands }) => commands.length === 0);
    expect(snapshot.days[0].tasks[0].completedAtMs).toBe(completeCommand.occurredAtMs);
  });

  it('drains an unannounced command before it pushes', async () => {
    const { bridge, account, server } = await createApp();
    bridge.state.setState({ commands: [completeCommand] });

    await account.sync.syncNow();

    expect(server.pushedChanges).toMatchObject([{ row: { id: task.id, status: 'done' } }]);
  });

  it('reports an invalid command and continues with the next', async () => {
    const { bridge, account, server, dependencies } = await createApp();
    bridge.state.setState({
      commands: [buildCommand('08:00', { type: 'unknown' }), completeCommand],
    });

    await account.sync.syncNow();

    expect(dependencies.reportedErrors.splice(0)).toHaveLength(1);
    expect(server.pushedChanges).toHaveLength(1);
  });

  it('leaves the command of another account queued', async () => {
    const { bridge, account } = await createApp();
    const command = { ...completeCommand, userId: randomUUID() };
    bridge.enqueueCommands(command);

    await account.sync.syncNow();

    expect(bridge.state.getState().commands).toEqual([command]);
  });

  it('keeps a command until the pull of its session', async () => {
    const { bridge, server, clock } = await createApp();
    clock.setTime('2027-01-14T09:10:00Z');
    server.addChange('focusSession', session);

    bridge.enqueueCommands(buildCommand('09:05', { type: 'pauseSession', sessionId: session.id }));

    const { snapshot } = await waitForState(bridge.state, ({ commands }) => commands.length === 0);
    expect(snapshot.session.state).toBe('paused');
  });

  it('drops a command whose session a later sync has not delivered', async () => {
    const { bridge, account } = await createApp();
    bridge.enqueueCommands(buildCommand('08:05', { type: 'pauseSession', sessionId: session.id }));

    await account.sync.syncNow();

    expect(bridge.state.getState().commands).toEqual([]);
  });

  it('requests companion tokens once', async () => {
    const { account, server } = await createApp();

    await account.sync.syncNow();
    await account.sync.syncNow();

    expect(
      server.requests.filter(({ route }) => route === 'POST /auth/companion-tokens'),
    ).toHaveLength(1);
  });

  it('erases the snapshot, credentials and commands at sign-out', async () => {
    const { bridge, auth } = await createApp();
    bridge.state.setState({ commands: [completeCommand] });

    await auth.signOut();

    expect(bridge.state.getState()).toEqual({ snapshot: null, credentials: null, commands: [] });
  });

  it('keeps queued commands when a refresh is refused', async () => {
    const { bridge, account, server } = await createApp();
    server.routes['GET /sync/pull'] = () => createErrorReply(401, 'unauthorized');
    server.routes['POST /auth/refresh'] = () => {
      bridge.state.setState({ commands: [completeCommand] });
      return createErrorReply(401, 'unauthorized');
    };

    account.sync.requestSync();

    const { commands } = await waitForState(bridge.state, ({ snapshot }) => snapshot === null);
    expect(commands).toEqual([completeCommand]);
  });
});

describe('with a surface that JavaScript draws', () => {
  async function createApp(rows = {}) {
    const renderSnapshot = jest.fn(async () => {});
    const app = await createSignedInApp({
      rows,
      dependencies: { companion: { bridge: null, surfaces: [{ renderSnapshot }] } },
    });
    return {
      ...app,
      getRenderedSnapshot: () => renderSnapshot.mock.lastCall[0],
      runAction: (action) =>
        runSurfaceAction(app.auth, { ...action, userId: TEST_USER_ID, source: 'widget' }),
    };
  }

  it('has redrawn and pushed by the time a tap resolves', async () => {
    const app = await createApp({ focusSession: [session] });

    await app.runAction({ type: 'pauseSession', sessionId: session.id });

    expect(app.getRenderedSnapshot().session.state).toBe('paused');
    expect(app.server.pushedChanges).toMatchObject([{ row: { state: 'paused' } }]);
  });

  it('pauses on a clock set backwards', async () => {
    const app = await createApp({ focusSession: [session] });
    app.clock.setTime('2027-01-14T07:00:00Z');

    await app.runAction({ type: 'pauseSession', sessionId: session.id });

    expect(app.getRenderedSnapshot().session.state).toBe('paused');
  });

  it('starts one session for a double tap', async () => {
    const app = await createApp();

    await Promise.all([app.runAction(buildStartAction()), app.runAction(buildStartAction())]);

    expect(app.server.pushedChanges).toHaveLength(1);
  });

  it('clears the surface at sign-out', async () => {
    const app = await createApp({ focusSession: [session] });

    await app.auth.signOut();

    expect(app.getRenderedSnapshot()).toBeNull();
  });
});
