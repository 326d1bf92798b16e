export function reportCrash(error: unknown): void {
  console.error(error);
}

/** Crashlytics has no browser SDK, and browsers log uncaught errors anyway. */
export function startCrashReports(): void {}
