/** Runs the checks in order and prints one line for each. A failure sets the exit status to 1. */
export async function runChecks(checks: Record<string, () => unknown>): Promise<void> {
  for (const [name, check] of Object.entries(checks)) {
    try {
      await check();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n`, error);
      process.exitCode = 1;
    }
  }
}
