import { act, render, screen } from '@testing-library/react-native';
import { DelayedReveal } from './DelayedReveal';
import { Skeleton } from './Skeleton';

jest.useFakeTimers();

it('shows the placeholder only after 200 ms', () => {
  render(
    <DelayedReveal>
      <Skeleton height={20} />
    </DelayedReveal>,
  );

  act(() => jest.advanceTimersByTime(199));
  expect(screen.queryByRole('progressbar')).toBeNull();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
