/**
 * Returns a function that passes a value to `publishValue` unless `selectContent` gives the same
 * JSON as for the previous value. It never rejects; after a failure the next value is published.
 */
export function createDistinctPublisher<Value>(
  publishValue: (value: Value) => Promise<void>,
  selectContent: (value: Value) => unknown = (value) => value,
): (value: Value) => Promise<void> {
  let publishedJson: string | null = null;

  return async (value) => {
    const json = JSON.stringify(selectContent(value));
    if (json === publishedJson) return;
    publishedJson = json;
    try {
      await publishValue(value);
    } catch {
      publishedJson = null;
    }
  };
}
