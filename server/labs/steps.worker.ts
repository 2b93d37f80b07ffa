import { defineTasks } from '../platform/workers';
import { steps } from './steps';

export default defineTasks(steps);
