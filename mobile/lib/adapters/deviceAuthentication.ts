export interface DeviceAuthentication {
  /** True when the device has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Prompts for biometrics, with the passcode as fallback. Returns false on failure or cancellation. */
  authenticateUser(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
