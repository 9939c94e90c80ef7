import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

function renderAction(action: () => Promise<unknown>, onError = jest.fn()) {
  const { result } = renderHook(() => useAsyncAction(action, onError));
  return { runAction: () => result.current[0](), isPending: () => result.current[1] };
}

it('is pending while the action runs', () => {
  const { runAction, isPending } = renderAction(() => new Promise(() => {}));

  act(runAction);

  expect(isPending()).toBe(true);
});

it('ignores a second call before the next render', () => {
  const action = jest.fn(() => new Promise(() => {}));
  const { runAction } = renderAction(action);

  act(() => {
    runAction();
    runAction();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

it('passes a failure to onError', async () => {
  const error = new Error('simulated failure');
  const onError = jest.fn();
  const { runAction } = renderAction(() => Promise.reject(error), onError);

  await act(async () => runAction());

  expect(onError).toHaveBeenCalledWith(error);
});

it('runs again after a failure', async () => {
  const action = jest.fn().mockRejectedValue(new Error('simulated failure'));
  const { runAction } = renderAction(action);
  await act(async () => runAction());

  await act(async () => runAction());

  expect(action).toHaveBeenCalledTimes(2);
});
