/** Ends a subscription or cancels a timer. */
export type StopFunction = () => void;

export function combineStopFunctions(stopFunctions: StopFunction[]): StopFunction {
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
