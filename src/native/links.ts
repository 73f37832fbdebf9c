import { openURL } from 'expo-linking';

/**
 * Hands `url` to the app that handles it, and resolves to whether one opened.
 * `canOpenURL` is not consulted: it is false for `tel:` on Android 11+ and true on an iPad.
 */
export async function openLink(url: string): Promise<boolean> {
  try {
    await openURL(url);
    return true;
  } catch {
    return false;
  }
}
