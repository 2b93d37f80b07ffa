import { device } from '../device';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = async (name) => void device.backgroundTasks.add(name);
export const unregisterTaskAsync = async (name) => void device.backgroundTasks.delete(name);
