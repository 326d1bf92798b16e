const parts = (globalThis.fakePhoneParts ??= new Map());

/**
 * State that belongs to the phone, and so outlives `jest.resetModules()`.
 * Its `listeners` belong to the running app, and go when that restarts.
 */
export function lasting(name, create) {
  if (!parts.has(name)) {
    parts.set(name, { create, state: { listeners: new Set(), ...create() } });
  }
  return parts.get(name).state;
}

export function listen(state, listener) {
  state.listeners.add(listener);
  return () => state.listeners.delete(listener);
}

export function emit(state, event) {
  return Promise.all([...state.listeners].map(listener => listener(event)));
}

const app = (globalThis.fakePhoneApp ??= { run: 0 });

/** A killed app's unfinished work stops at its next call to one of `methods`. */
export function untilKilled(methods) {
  const { run } = app;
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args) => (run === app.run ? method(...args) : new Promise(() => {})),
    ]),
  );
}

export function endRun() {
  app.run += 1;
  parts.forEach(({ state }) => state.listeners.clear());
}

export function restoreDefaults() {
  parts.forEach(({ state, create }) => Object.assign(state, create()));
}
