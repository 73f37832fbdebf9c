import { act, renderHook } from '@testing-library/react-native';
import { useProviderFallback } from './useProviderFallback';

beforeEach(() => jest.useFakeTimers({ doNotFake: [] }));
afterEach(() => jest.useRealTimers());

function renderFallback() {
  const { result } = renderHook(useProviderFallback);
  return {
    getState: () => result.current[0],
    dispatch: (action) => act(() => result.current[1](action)),
  };
}

function advanceTime(milliseconds) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

test('Yandex replaces Mapbox after 8 seconds', () => {
  const { getState } = renderFallback();

  advanceTime(8_000);

  expect(getState()).toMatchObject({ provider: 'yandex', status: 'loading' });
});

test('loading fails 15 seconds after it began', () => {
  const { getState } = renderFallback();

  advanceTime(8_000);
  advanceTime(7_000);

  expect(getState().status).toBe('failed');
});

test('a second signal from Mapbox does not count against Yandex', () => {
  const { getState, dispatch } = renderFallback();

  dispatch('mapboxFailure');
  dispatch('mapboxFailure');

  expect(getState()).toMatchObject({ provider: 'yandex', status: 'loading' });
});

test('a ready map does not time out', () => {
  const { getState, dispatch } = renderFallback();

  dispatch('ready');
  advanceTime(60_000);

  expect(getState()).toMatchObject({ provider: 'mapbox', status: 'ready' });
});

test('a map that becomes ready after the timeout is shown', () => {
  const { getState, dispatch } = renderFallback();
  advanceTime(15_000);

  dispatch('ready');

  expect(getState()).toMatchObject({ provider: 'yandex', status: 'ready' });
});

test('a ready map whose process ends is loaded again', () => {
  const { getState, dispatch } = renderFallback();
  dispatch('ready');

  dispatch('mapboxFailure');

  expect(getState()).toEqual({ provider: 'mapbox', status: 'loading', attemptNumber: 2 });
});

test('a retry has its own timeout', () => {
  const { getState, dispatch } = renderFallback();
  advanceTime(15_000);

  dispatch('retry');
  advanceTime(15_000);

  expect(getState()).toMatchObject({ status: 'failed', attemptNumber: 2 });
});
