import { defineTasks } from '../platform/workers';
import { readPublication } from './publication';

export default defineTasks({ read: readPublication });
