/** Returns a function that starts each task once all earlier ones have settled. */
export function createSerialQueue() {
  let lastResult: Promise<unknown> = Promise.resolve();
  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
