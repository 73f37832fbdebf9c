import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

test('useToday returns the new date when the app returns to the foreground', () => {
  jest.useFakeTimers({ doNotFake: [], now: new Date(2027, 0, 8, 23, 50) });
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { result } = renderHook(useToday);
  const [, onAppStateChange] = addEventListener.mock.lastCall;

  jest.setSystemTime(new Date(2027, 0, 9, 7, 0));
  act(() => onAppStateChange('active'));

  expect(result.current).toBe('2027-01-09');
});
