/**
 * Wraps `task` so that its runs for one `context` never overlap. All calls that are made during a
 * run share the next run.
 */
export function serializeTask<Context extends object, Result>(
  task: (context: Context) => Promise<Result>,
): (context: Context) => Promise<Result> {
  const lastRuns = new WeakMap<Context, Promise<Result>>();
  const queuedRuns = new WeakMap<Context, Promise<Result>>();

  function queueRun(context: Context): Promise<Result> {
    function startRun() {
      queuedRuns.delete(context);
      return task(context);
    }

    const run = Promise.resolve(lastRuns.get(context)).then(startRun, startRun);
    lastRuns.set(context, run);
    queuedRuns.set(context, run);
    return run;
  }

  return context => queuedRuns.get(context) ?? queueRun(context);
}
