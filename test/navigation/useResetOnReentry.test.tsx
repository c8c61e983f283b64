import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { useResetOnReentry } from '../../src/navigation/useResetOnReentry';
import { startTestApp } from '../support/testApp';

test('a link received in the foreground resets the screen once', async () => {
  const { runtime } = await startTestApp();
  const reset = jest.fn();
  renderHook(() => useResetOnReentry(reset), {
    wrapper: ({ children }) => (
      <Provider store={runtime.store}>{children}</Provider>
    ),
  });
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  handleUrl({ url: 'ferah://calendar' });

  expect(reset).toHaveBeenCalledTimes(1);
});
