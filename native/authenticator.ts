import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import * as v from 'valibot';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from '../src/services/authenticator';
import NativeFerahPrivacy from './specs/NativeFerahPrivacy';

/** The item holds no secret. Reading it is what makes the system prompt. */
const ITEM_OPTIONS = {
  service: 'app.ferah.journalLock',
  // Any enrolled biometric or the passcode; below Android 11, biometrics only.
  accessControl: ACCESS_CONTROL.USER_PRESENCE,
};

/** Errors after which the owner can try again. Any other means that the phone cannot ask. */
const denialErrorSchema = v.object({
  code: v.picklist([
    ERROR_CODE.AUTH_CANCELED,
    ERROR_CODE.AUTH_ERROR,
    ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED,
    ERROR_CODE.BIOMETRIC_LOCKOUT,
    ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
    ERROR_CODE.BIOMETRIC_TEMPORARILY_UNAVAILABLE,
    ERROR_CODE.BIOMETRIC_TIMEOUT,
    ERROR_CODE.BIOMETRIC_VENDOR_ERROR,
  ]),
});

async function canAuthenticate(): Promise<boolean> {
  // isPasscodeAuthAvailable is always false below Android 11.
  return (
    (await isPasscodeAuthAvailable()) ||
    Boolean(await getSupportedBiometryType())
  );
}

async function recreateItem(): Promise<void> {
  await resetGenericPassword(ITEM_OPTIONS);
  await setGenericPassword('journal', 'lock', {
    ...ITEM_OPTIONS,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Android's only cipher that prompts on read and not on write, as iOS does.
    storage: STORAGE_TYPE.RSA,
  });
}

async function readItem({
  title,
  cancelLabel,
}: AuthenticationPrompt): Promise<AuthenticationResult> {
  try {
    const item = await getGenericPassword({
      ...ITEM_OPTIONS,
      authenticationPrompt: { title, cancel: cancelLabel },
    });
    // A missing item resolves to false without a prompt.
    return item ? 'authenticated' : 'unavailable';
  } catch (error) {
    return v.is(denialErrorSchema, error) ? 'denied' : 'unavailable';
  }
}

export const authenticator: Authenticator = {
  async authenticate(prompt) {
    try {
      if (!(await canAuthenticate())) {
        return 'unavailable';
      }
      const result = await readItem(prompt);
      if (result !== 'unavailable') {
        return result;
      }
      // First use, a new phone, or a change of the screen lock that destroyed the item.
      await recreateItem();
      return await readItem(prompt);
    } catch {
      return 'unavailable';
    }
  },
  setPreviewHidden: hidden => NativeFerahPrivacy.setPreviewHidden(hidden),
};
