import type { StoreApi } from 'zustand/vanilla';

/** Ends a subscription or cancels a timer. */
export type StopFunction = () => void;

export function combineStopFunctions(stopFunctions: StopFunction[]): StopFunction {
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

/** Calls `callback` when the field `fieldName` of `store` gets another value. */
export function subscribeToField<State>(
  store: StoreApi<State>,
  fieldName: keyof State,
  callback: () => void,
): StopFunction {
  return store.subscribe((state, previousState) => {
    if (state[fieldName] !== previousState[fieldName]) callback();
  });
}
