/** Wraps `load` so that it runs once. After a rejection, the next call runs it again. */
export function cacheResult<T>(load: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | null = null;
  return () => {
    result ??= load().catch(error => {
      result = null;
      throw error;
    });
    return result;
  };
}
