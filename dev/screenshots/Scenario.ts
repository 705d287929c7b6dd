import type { AppDriver } from '../../e2e/support/AppDriver';

/**
 * Steps by state name. A scenario starts in a new, empty app at phone size. Each step continues from
 * the previous one, and the state that it reaches is captured under its name.
 */
export type Scenario = Record<string, (app: AppDriver) => Promise<unknown>>;
