import type { z } from 'zod';

/** A check for a query with `from` and `to`, each of which may be absent. */
export function checkPeriodOrder(
  { from, to }: { from?: Date; to?: Date },
  context: z.RefinementCtx
): void {
  if (from && to && to < from) {
    context.addIssue({ code: 'custom', path: ['to'], message: 'Must not be before from' });
  }
}
