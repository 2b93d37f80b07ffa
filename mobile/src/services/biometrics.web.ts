import { AppError } from './errors';

// A browser has no keychain for biometrics to guard, so there the password confirms a signature.
const noSensor = () => Promise.reject(new AppError('biometrics_not_confirmed'));

export const findSensor = async () => null;
export const deviceName = () => undefined;
export const deleteDeviceKey = async () => {};
export const createDeviceKey = noSensor;
export const signWithDeviceKey = noSensor;
