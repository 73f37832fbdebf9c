/** Each test file starts at this instant, so that no test depends on the real date or time of day. */
const START_TIME_MS = Date.parse('2027-01-08T12:00:00+03:00');

const getRealTime = Date.now;
const offsetMs = START_TIME_MS - getRealTime();

// Jest's fake clock stands still, which would stop every debounce and query that uses real timers.
Date.now = () => getRealTime() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, newTarget) =>
    Reflect.construct(RealDate, args.length === 0 ? [Date.now()] : args, newTarget),
});
