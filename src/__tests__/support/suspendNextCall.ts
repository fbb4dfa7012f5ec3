import { act, waitFor } from '@testing-library/react-native';

/**
 * Suspends the next call of an asynchronous method. The returned function
 * waits for that call, resumes it and waits for its result.
 */
export function suspendNextCall(service, methodName: string) {
  const method = service[methodName].bind(service);
  let resolveSuspension;
  const suspension = new Promise(resolve => {
    resolveSuspension = resolve;
  });
  let result;
  jest.spyOn(service, methodName).mockImplementationOnce((...parameters) => {
    result = suspension.then(() => method(...parameters));
    return result;
  });
  return async () => {
    await waitFor(() => expect(result).toBeDefined());
    await act(async () => {
      resolveSuspension();
      await result;
    });
  };
}
