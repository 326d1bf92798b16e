import { lasting } from './lasting';

const RealDate = (global.RealDate ??= Date);
const state = lasting('clock', () => ({ aheadMs: 0 }));

export const realNow = () => RealDate.now();

const now = () => realNow() + state.aheadMs;

const PhoneDate = new Proxy(RealDate, {
  get: (target, key) => (key === 'now' ? now : target[key]),
  construct: (Target, args) => new Target(...(args.length ? args : [now()])),
});

/** The phone's date and time. It runs on from where it is set; timers stay real. */
export const clock = {
  set(time) {
    state.aheadMs = time - realNow();
    global.Date = PhoneDate;
  },
};
