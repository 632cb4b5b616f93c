import type { Context } from "../context";
import { metricsOf } from "../metrics";

export function reportFailure(context: Context, chore: string, err: unknown): void {
  context.log.error({ err, chore }, "A chore failed");
  metricsOf(context).choreFailures.inc({ chore });
}
