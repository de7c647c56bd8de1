/** Returns a pending `promise` with its `resolve`. Node 20 lacks `Promise.withResolvers`. */
function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * Leaves the next call of `mockFunction` pending. `whenCalled` resolves to the arguments of that
 * call, and `resolve(value)` completes it.
 */
export function deferNextCall(mockFunction) {
  const call = createDeferred();
  const result = createDeferred();
  mockFunction.mockImplementationOnce((...callArguments) => {
    call.resolve(callArguments);
    return result.promise;
  });
  return { whenCalled: call.promise, resolve: result.resolve };
}
