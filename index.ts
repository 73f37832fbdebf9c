import { parseAppConfig } from '@/config/appConfig';
import { registerApp } from '@/shell/registerApp';
import { createDeviceServices } from '@/shell/deviceServices';

// Expo inlines a variable only where it is written out in full.
const config = parseAppConfig({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_HOTLINE_PHONE: process.env.EXPO_PUBLIC_HOTLINE_PHONE,
});

registerApp(() => createDeviceServices(config));
