import type {Dependencies} from '../src/context.ts';

/** Keeps the demo dashboards moving. */
export function startMetricFeed(_dependencies: Dependencies): void {}
