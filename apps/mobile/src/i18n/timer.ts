/** Formats as "31:24" or "1:05:00". A negative `remainingSec` is overtime, and gives "+2:10". */
export function formatTimer(remainingSec: number): string {
  const totalSec = Math.floor(Math.abs(remainingSec));
  const hours = Math.floor(totalSec / 3_600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padDigits(totalSec % 60);
  const digits = hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
  return remainingSec < 0 ? `+${digits}` : digits;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}
