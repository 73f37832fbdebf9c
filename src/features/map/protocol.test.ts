import { parseMapEvent } from './protocol';

test('a valid event is parsed', () => {
  expect(parseMapEvent('{"type":"markerPressed","markerId":"pin:1"}')).toEqual({
    type: 'markerPressed',
    markerId: 'pin:1',
  });
});

test.each([
  'not JSON',
  'null',
  '{"type":"unknown"}',
  '{"type":"markerPressed","markerId":1}',
  '{"type":"viewportChanged","viewport":{"zoom":null}}',
])('the message %s is not an event', (message) => {
  expect(parseMapEvent(message)).toBeNull();
});
