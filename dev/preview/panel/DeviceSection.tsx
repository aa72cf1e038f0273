import { useConnection } from '../standIns/browserNetwork';
import { setClockOffset, skipTime, useClockOffset } from '../standIns/previewClock';

const SKIP_SECONDS = { '+1 min': 60, '+25 min': 1_500, '+1 h': 3_600, '+1 day': 86_400 };

export function DeviceSection() {
  const { isConnected } = useConnection();
  const { offsetMs } = useClockOffset();
  return (
    <section>
      <h2>Device</h2>
      <label>
        <input
          type="checkbox"
          checked={!isConnected}
          onChange={() => useConnection.setState({ isConnected: !isConnected })}
        />{' '}
        Airplane mode
      </label>
      <p>Clock: {Math.round(offsetMs / 60_000)} min ahead</p>
      {Object.entries(SKIP_SECONDS).map(([label, seconds]) => (
        <button key={label} onClick={() => skipTime(seconds)}>
          {label}
        </button>
      ))}
      <button onClick={() => setClockOffset(0)}>Reset clock</button>
    </section>
  );
}
