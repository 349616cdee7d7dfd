import * as SecureStore from 'expo-secure-store';

import { nativeTokenStore } from './nativeTokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void values.delete(key)),
  };
});

const tokens = { userId: 'user-1', accessToken: 'access', refreshToken: 'refresh' };

it('reads the tokens that it wrote', async () => {
  await nativeTokenStore.write(tokens);

  expect(await nativeTokenStore.read()).toEqual(tokens);
});

it('writes tokens that stay on this device and are readable while it is locked', async () => {
  await nativeTokenStore.write(tokens);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.any(String),
    {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    },
  );
});

it('reads null after it is cleared', async () => {
  await nativeTokenStore.write(tokens);

  await nativeTokenStore.clear();

  expect(await nativeTokenStore.read()).toBeNull();
});

it('rejects, instead of reporting no tokens, when the keychain cannot be read', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(nativeTokenStore.read()).rejects.toThrow('Keychain is locked');
});
