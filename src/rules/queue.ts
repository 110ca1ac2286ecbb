/** Runs each task once every earlier one has settled. */
export type Queue = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const turn = last.then(task);
    // Passing the value on would keep the last command's plaintext alive.
    last = turn.then(forget, forget);
    return turn;
  };
}

function forget(): void {}
