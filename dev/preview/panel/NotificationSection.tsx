import { previewNotifications, useNotificationCenter } from '../standIns/previewNotifications';

const { setState, tapNotification } = previewNotifications;

function restartFromNotification(id: string) {
  setState({ launchingId: id });
  location.assign('/');
}

export function NotificationSection() {
  const { permission, promptAnswer, canScheduleExactAlarms, pending, delivered } =
    useNotificationCenter();
  const [nextDueAt] = pending.map(({ dueAt }) => dueAt).sort();
  return (
    <section aria-label="Notifications">
      <h2>Notifications</h2>
      <p>
        Permission: {permission}{' '}
        <button
          onClick={() => setState({ permission: permission === 'granted' ? 'denied' : 'granted' })}
        >
          {permission === 'granted' ? 'Revoke' : 'Grant'}
        </button>
      </p>
      <label>
        <input
          type="checkbox"
          checked={promptAnswer === 'denied'}
          onChange={({ target }) =>
            setState({ promptAnswer: target.checked ? 'denied' : 'granted' })
          }
        />{' '}
        Refuse the prompt
      </label>{' '}
      <label>
        <input
          type="checkbox"
          checked={canScheduleExactAlarms}
          onChange={({ target }) => setState({ canScheduleExactAlarms: target.checked })}
        />{' '}
        Exact alarms
      </label>
      <p>
        {pending.length} pending{nextDueAt && `, next at ${new Date(nextDueAt).toLocaleString()}`}
      </p>
      {delivered.map(({ id, title, body, hasDoneAction }) => (
        <p key={id}>
          <button title={body} onClick={() => tapNotification(id)}>
            {title}
          </button>
          <button onClick={() => restartFromNotification(id)}>Cold start</button>
          {hasDoneAction && <button onClick={() => tapNotification(id, 'done')}>Done</button>}
        </p>
      ))}
    </section>
  );
}
