import { HEALTH_ANSWERS, setHealthAnswer } from '../standIns/previewHealthSource';

export function HealthSection() {
  return (
    <section>
      <h2>Health</h2>
      <label>
        Health permission{' '}
        <select
          onChange={({ target }) => setHealthAnswer(target.value as keyof typeof HEALTH_ANSWERS)}
        >
          {Object.keys(HEALTH_ANSWERS).map((answer) => (
            <option key={answer}>{answer}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
