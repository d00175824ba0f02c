const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `stop` on the first SIGTERM or SIGINT, then exits. */
export function stopOnSignals(stop: () => Promise<void>): void {
  let isStopping = false;

  async function handleSignal(): Promise<void> {
    if (isStopping) {
      return;
    }
    isStopping = true;

    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    await stop();
    process.exit();
  }

  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
}
