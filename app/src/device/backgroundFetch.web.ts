/** A closed page cannot run; an open one hears from the server directly. */
export function runInBackground(_task: () => Promise<void>): void {}
