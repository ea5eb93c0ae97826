export interface Dialer {
  /** Opens the phone app with `phoneNumber`. Rejects on a device that cannot make calls. */
  dialNumber(phoneNumber: string): Promise<void>;
}
