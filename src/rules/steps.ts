interface Count {
  readonly done: number;
  readonly total: number;
}

/** Long work that pauses with a count, so that a screen can draw in between. */
export type Steps<Value> = Generator<Count, Value, void>;

/** How many items go between two pauses. */
export const STEP_SIZE = 100;

/** The longest that work may keep the screen from drawing and taking a tap. */
export const TURN_MS = 40;

/** For a pause that comes before the items have been counted. */
export const UNCOUNTED: Count = { done: 0, total: 0 };

export function runAllSteps<Value>(steps: Steps<Value>): Value {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Hands `work` the items a step's worth at a time, and gathers what it gives. */
export function* inSlices<Item, Made>(
  items: readonly Item[],
  work: (slice: readonly Item[]) => Made,
): Steps<Made[]> {
  const made: Made[] = [];
  for (let done = 0; done < items.length; done += STEP_SIZE) {
    yield { done, total: items.length };
    made.push(work(items.slice(done, done + STEP_SIZE)));
  }
  return made;
}

/** Like `map`, but each item costs nothing until a step reaches it. */
export function* mapLazily<Item, Made>(
  items: readonly Item[],
  make: (item: Item, index: number) => Made,
): Generator<Made> {
  let index = 0;
  for (const item of items) yield make(item, index++);
}
