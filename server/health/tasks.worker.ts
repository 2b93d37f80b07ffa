import { defineTasks } from '../platform/workers';
import { tasks } from './tasks';

export default defineTasks(tasks);
