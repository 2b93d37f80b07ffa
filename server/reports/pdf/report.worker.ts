import { defineTasks } from '../../platform/workers';
import { drawReport } from './draw-report';

export default defineTasks({ draw: drawReport });
