import { act } from '@testing-library/react-native';

/** Suspends the next call of an asynchronous method, and returns a function that resumes it. */
export function suspendNextCall(service, methodName: string) {
  const method = service[methodName].bind(service);
  let resolveSuspension;
  const suspension = new Promise(resolve => {
    resolveSuspension = resolve;
  });
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce(async (...parameters) => {
      await suspension;
      return method(...parameters);
    });
  return () => act(async () => resolveSuspension());
}
