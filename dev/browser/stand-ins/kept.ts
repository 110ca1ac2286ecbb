import { createStore, type Store } from "../../../src/rules/store";

/** A value that outlives a reload, as the phone's own state outlives the app. */
export function kept<Value>(name: string, initial: Value): Store<Value> {
  const key = `phone.${name}`;
  const stored = localStorage.getItem(key);
  const store = createStore<Value>(
    stored === null ? initial : JSON.parse(stored),
  );
  store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.get())));
  return store;
}
