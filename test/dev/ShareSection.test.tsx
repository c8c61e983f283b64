import { render, screen } from '@testing-library/react-native';
import { ShareSection } from '../../dev/panel/ShareSection';
import { startTestApp } from '../support/testApp';

test('the section renders on a phone, which has no share control', async () => {
  const { runtime, controls } = await startTestApp({}, { share: {} });
  render(<ShareSection runtime={runtime} controls={controls} />);
  expect(screen.getByText(/its own share sheet/)).toBeOnTheScreen();
});
