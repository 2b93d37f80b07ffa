import { device } from '../device';

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync = async (key) => device.secrets.get(checked(key)) ?? null;
export const setItemAsync = async (key, value) => void device.secrets.set(checked(key), value);
export const deleteItemAsync = async (key) => void device.secrets.delete(checked(key));
