// Loaded first in every thread of a test server, so that its code and its embedded database share one clock.
const { getEnvironmentData, setEnvironmentData } = require("node:worker_threads");

const ahead = getEnvironmentData("clock") ?? new Float64Array(new SharedArrayBuffer(8));
setEnvironmentData("clock", ahead);

const realNow = Date.now;
Date.now = () => realNow() + ahead[0];
globalThis.Date = new Proxy(Date, {
  construct: (target, args, subclass) =>
    Reflect.construct(target, args.length > 0 ? args : [Date.now()], subclass),
});

globalThis.moveClockTo = (moment) => void (ahead[0] = moment - realNow());
