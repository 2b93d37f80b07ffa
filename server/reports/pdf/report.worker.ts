import { defineTasks } from '../../platform/workers';
import { drawReport } from './draw-report';
import { drawVisit } from './draw-visit';

export default defineTasks({ report: drawReport, visit: drawVisit });
