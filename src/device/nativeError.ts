/** Some native libraries reject with a string. */
export function convertToError(error: unknown): Error {
  return error instanceof Error ? error : new Error(String(error));
}

/** Returns the `code` of a TurboModule rejection when it is one of `codes`. */
export function findErrorCode<Code extends string>(
  error: unknown,
  codes: readonly Code[],
): Code | undefined {
  if (typeof error !== 'object' || error === null || !('code' in error)) {
    return undefined;
  }
  return codes.find(code => code === error.code);
}
