type Task = () => Promise<void>;

/** Gives a runner that starts each task once the one before has settled. */
export function oneAtATime(): (task: Task) => Promise<void> {
  let last = Promise.resolve();
  return (task) => {
    last = last.then(task, task);
    return last;
  };
}
