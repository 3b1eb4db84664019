// Loaded into a server under test, so that a cooldown or a link can run out without a real wait.
const shift = Number(process.env.CLOCK_SHIFT_MS);
const realNow = Date.now;

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, args, target) => Reflect.construct(RealDate, args.length ? args : [Date.now()], target),
});
Date.now = () => realNow() + shift;
