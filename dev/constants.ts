export const SERVER_PORT = 8080;
export const EXPO_PORT = 8081;
export const DEMO_HOTLINE_PHONE = '78000000000';

export const DEMO_SPECIALIST = {
  login: 'demo',
  name: 'Дежурный специалист',
  password: 'demo-password',
};

/** Valid values for the settings that the production entry requires. */
export const SAMPLE_BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.association.example',
  EXPO_PUBLIC_HOTLINE_PHONE: DEMO_HOTLINE_PHONE,
};
