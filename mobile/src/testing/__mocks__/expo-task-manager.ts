import { definedTasks } from '../tray';

export const defineTask = (name, task) => void definedTasks.set(name, task);
