import { parseAppConfig } from './appConfig';

const environment = {
  EXPO_PUBLIC_API_URL: 'https://api.association.example/',
  EXPO_PUBLIC_HOTLINE_PHONE: '8 800 000-00-00',
};

test('normalizes the address and the hotline number', () => {
  expect(parseAppConfig(environment)).toEqual({
    apiUrl: 'https://api.association.example',
    hotlinePhone: '78000000000',
  });
});

test('names every missing setting', () => {
  expect(() => parseAppConfig({})).toThrow(
    'EXPO_PUBLIC_API_URL (Required), EXPO_PUBLIC_HOTLINE_PHONE (Required)',
  );
});

test.each(['http://api.association.example', 'http://localhost.association.example'])(
  'refuses the unencrypted address %s',
  (apiUrl) => {
    expect(() => parseAppConfig({ ...environment, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);

test.each([
  'https://пример.рф',
  'https://API.association.example',
  'https://api.association.example:443',
])('refuses %s, which a WebView would report in another spelling', (apiUrl) => {
  expect(() => parseAppConfig({ ...environment, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    'lowercase ASCII (Punycode) host',
  );
});
