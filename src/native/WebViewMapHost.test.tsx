import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { WebViewMapHost } from './WebViewMapHost';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const PAGE_URL = 'https://api.example/map/mapbox';

function renderHost() {
  const onError = jest.fn();
  render(<WebViewMapHost ref={null} pageUrl={PAGE_URL} onMessage={jest.fn()} onError={onError} />);
  return { webView: screen.getByTestId('map-web-view'), onError };
}

test.each([
  [PAGE_URL, true],
  ['https://api.example/back-office', false],
  ['https://other.example/map/mapbox', false],
  ['tel:88000000000', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const { webView } = renderHost();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('only an HTTPS link that opens a window reaches the browser', () => {
  const { webView } = renderHost();

  for (const targetUrl of ['tel:88000000000', 'https://provider.example/terms']) {
    fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl } });
  }

  expect(jest.mocked(openURL).mock.calls).toEqual([['https://provider.example/terms']]);
});

test.each(['error', 'httpError', 'renderProcessGone', 'contentProcessDidTerminate'])(
  'the %s event is reported as an error',
  (eventName) => {
    const { webView, onError } = renderHost();

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
