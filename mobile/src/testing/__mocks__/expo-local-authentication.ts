import { device } from '../device';

export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };
export const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

export const supportedAuthenticationTypesAsync = async () => [AuthenticationType.FINGERPRINT];
export const getEnrolledLevelAsync = async () =>
  device.biometrics.enrolled ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.SECRET;

export async function authenticateAsync() {
  device.biometrics.prompts += 1;
  return device.biometrics.accepts ? { success: true } : { success: false, error: 'user_cancel' };
}
