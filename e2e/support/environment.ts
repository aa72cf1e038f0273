export const TIME_ZONE = 'Europe/London';

/** The server's and every device's clock start from this Thursday morning, and then run on. */
export const START_TIME = '2027-01-14T09:41:00.000Z';

export function getClockOffsetMs() {
  return Number(process.env.E2E_CLOCK_OFFSET_MS);
}

export function getSeedOptions() {
  return {
    apiUrl: process.env.E2E_SERVER_URL,
    now: new Date(Date.now() + getClockOffsetMs()),
    timeZone: TIME_ZONE,
  };
}
