import { renderHook } from '@testing-library/react-native';

import { ToastProvider } from './overlays/ToastProvider';
import { useToggleRequest } from './useToggleRequest';

test('sends a request for a new itemKey while that of the previous one is pending', () => {
  const sendRequest = jest.fn(() => new Promise(() => {}));
  const { result, rerender } = renderHook((itemKey: string) => useToggleRequest(sendRequest, itemKey), {
    initialProps: 'post-1',
    wrapper: ToastProvider,
  });
  void result.current();

  rerender('post-2');
  void result.current();

  expect(sendRequest).toHaveBeenCalledTimes(2);
});
