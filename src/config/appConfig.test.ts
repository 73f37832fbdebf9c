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
  expect(() => parseAppConfig({})).toThrow('EXPO_PUBLIC_API_URL, EXPO_PUBLIC_HOTLINE_PHONE');
});

test.each(['http://api.association.example', 'http://localhost.association.example'])(
  'refuses the unencrypted address %s',
  (apiUrl) => {
    expect(() => parseAppConfig({ ...environment, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL',
    );
  },
);
