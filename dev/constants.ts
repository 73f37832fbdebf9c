export const SERVER_PORT = 8080;
export const EXPO_PORT = 8081;
export const DEMO_HOTLINE_PHONE = '78000000000';

export const DEMO_SPECIALIST = {
  login: 'demo',
  name: 'Дежурный специалист',
  password: 'demo-password',
};
