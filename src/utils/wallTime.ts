/** A date and time as a clock on the wall shows them, in no particular time zone. */
export interface WallTime {
  /** YYYY-MM-DD. */
  date: string;
  /** HH:mm. */
  time: string;
}

const DAY_MS = 86_400_000;

export function convertToWallTime(instant: Date | string | number, timeZone: string): WallTime {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(new Date(instant));
  const values = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return {
    date: `${values.year}-${values.month}-${values.day}`,
    time: `${values.hour}:${values.minute}`,
  };
}

/** A repeated wall time is its first occurrence, and a skipped one moves past the gap. */
export function convertToInstant(wallTime: WallTime, timeZone: string): Date {
  const wallMs = parseAsUtc(wallTime);
  const applyOffsetAt = (sampleMs: number) =>
    wallMs - (parseAsUtc(convertToWallTime(sampleMs, timeZone)) - sampleMs);
  const beforeTransitionMs = applyOffsetAt(wallMs - DAY_MS);
  const afterTransitionMs = applyOffsetAt(wallMs + DAY_MS);
  const exactMs = [beforeTransitionMs, afterTransitionMs].find(
    (candidateMs) => parseAsUtc(convertToWallTime(candidateMs, timeZone)) === wallMs,
  );
  return new Date(exactMs ?? beforeTransitionMs);
}

/** The result shows `wallTime` when it is formatted with `timeZone: 'UTC'`. */
export function parseAsUtc({ date, time }: WallTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
