/** Android does not tell which sensor it uses, so its sensor is `generic`. */
export type BiometricSensor = 'faceId' | 'touchId' | 'generic';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the sensor is missing, not enrolled, not permitted or locked out. */
  getSensor(): Promise<BiometricSensor | null>;
  /** Resolves to false when the prompt is cancelled, rejects the user or cannot be shown. */
  authenticateUser(prompt: BiometricPrompt): Promise<boolean>;
}
