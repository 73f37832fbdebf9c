import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { openUserStorage } from './openStorage';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0xff) }));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('opens the storage with the stored key', () => {
  SecureStore.getItem.mockReturnValue('stored-key');

  openUserStorage();

  expect(createMMKV.mock.lastCall[0]).toMatchObject({
    encryptionKey: 'stored-key',
    encryptionType: 'AES-256',
  });
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('without a key, starts a new file under a new 32-character key', () => {
  SecureStore.getItem.mockReturnValue(null);

  openUserStorage();

  expect(deleteMMKV).toHaveBeenCalledWith('user');
  expect(SecureStore.setItem.mock.lastCall[1]).toBe('/'.repeat(32));
  expect(createMMKV.mock.lastCall[0].encryptionKey).toBe('/'.repeat(32));
});

test('a key that cannot be read now leaves the file and the key intact', () => {
  SecureStore.getItem.mockImplementation(() => {
    throw new Error('The keychain is locked');
  });

  expect(openUserStorage).toThrow('The keychain is locked');
  expect(deleteMMKV).not.toHaveBeenCalled();
  expect(SecureStore.setItem).not.toHaveBeenCalled();
});
