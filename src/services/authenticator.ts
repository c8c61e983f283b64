/**
 * `denied`: the user canceled the prompt or was not recognized.
 * `unavailable`: the phone cannot ask, for example because it has no screen lock.
 */
export type AuthenticationResult = 'authenticated' | 'denied' | 'unavailable';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export interface Authenticator {
  /** Asks for the phone's biometrics or passcode. Never rejects. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  /** Hides or shows the app's content in the app switcher. */
  setPreviewHidden(hidden: boolean): void;
}
