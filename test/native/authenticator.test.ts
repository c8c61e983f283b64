import * as Keychain from 'react-native-keychain';
import { authenticator } from '../../native/authenticator';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  TurboModuleRegistry: { get: () => ({}), getEnforcing: () => ({}) },
}));
jest.mock('react-native-keychain');

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' };
const ITEM = { username: 'journal', password: 'lock' };

function createKeychainError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  Keychain.getSupportedBiometryType.mockResolvedValue(null);
  Keychain.getGenericPassword.mockResolvedValue(ITEM);
});

test('a phone without a screen lock is unavailable', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  expect(await authenticator.authenticate(PROMPT)).toBe('unavailable');
});

test('below Android 11 a fingerprint is enough', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
  Keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
  expect(await authenticator.authenticate(PROMPT)).toBe('authenticated');
});

test.each([
  'E_AUTH_CANCELED',
  'E_AUTH_ERROR',
  'E_BIOMETRIC_LOCKOUT',
  'E_BIOMETRIC_LOCKOUT_PERMANENT',
])('%s is a denial', async code => {
  Keychain.getGenericPassword.mockRejectedValueOnce(createKeychainError(code));
  expect(await authenticator.authenticate(PROMPT)).toBe('denied');
});

test('a missing item does not skip the prompt', async () => {
  Keychain.getGenericPassword
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(createKeychainError('E_AUTH_CANCELED'));
  expect(await authenticator.authenticate(PROMPT)).toBe('denied');
});

test('an invalidated item is recreated', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    createKeychainError('E_AUTH_INVALIDATED'),
  );
  expect(await authenticator.authenticate(PROMPT)).toBe('authenticated');
  expect(Keychain.setGenericPassword).toHaveBeenCalledTimes(1);
});

test('a broken keystore is unavailable, not a denial', async () => {
  const error = createKeychainError('E_INTERNAL_ERROR');
  Keychain.getGenericPassword.mockRejectedValue(error);
  Keychain.setGenericPassword.mockRejectedValue(error);
  expect(await authenticator.authenticate(PROMPT)).toBe('unavailable');
});
