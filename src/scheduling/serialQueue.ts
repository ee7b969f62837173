/** Starts `task` after every earlier task has settled, and returns its result. */
type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
