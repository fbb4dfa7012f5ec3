export interface SystemService {
  setKeepAwake(isEnabled: boolean): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the app store's page for managing subscriptions. */
  openSubscriptionSettings(): Promise<void>;
}
