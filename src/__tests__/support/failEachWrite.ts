import { launchApp, type HeadlessApp } from './printJobs';
import { injectWriteFault } from './writeFaults';

type FaultKind = Parameters<typeof injectWriteFault>[2];
type AppOperation = (app: HeadlessApp) => Promise<unknown>;

/**
 * Runs `operation` once for each of its writes, on a new app after `prepare` and with that write
 * failing. Yields the app before and after a restart.
 */
export async function* failEachWrite(
  kind: FaultKind,
  prepare: AppOperation,
  operation: AppOperation,
) {
  for (let writeIndex = 0; ; writeIndex++) {
    const app = await launchApp();
    await prepare(app);
    const fault = injectWriteFault(app.services, writeIndex, kind);
    const error = await operation(app).then(
      () => undefined,
      (reason: unknown) => reason,
    );
    if (!fault.isTriggered) return expect(writeIndex).toBeGreaterThan(0);
    yield { app, error, restartedApp: await launchApp(app) };
  }
}
