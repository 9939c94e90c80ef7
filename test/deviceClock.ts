import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Date reads TZ from the real one.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = env.TZ;
const readSystemClock = Date.now;

/** The functions of this file last until the end of the test. */
afterEach(() => {
  Date.now = readSystemClock;
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
});

export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

/** Stops Date.now at `timestamp`. Timers keep running, and the server keeps the real time. */
export function setDeviceTime(timestamp: string) {
  Date.now = () => Date.parse(timestamp);
}

export function setDeviceClockOffset(offsetMs: number) {
  Date.now = () => readSystemClock() + offsetMs;
}
