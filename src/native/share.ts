import { Share } from 'react-native';

/** Opens the system's share sheet with `message`, and resolves to whether it opened. */
export async function shareText(message: string): Promise<boolean> {
  try {
    await Share.share({ message });
    return true;
  } catch {
    return false;
  }
}
