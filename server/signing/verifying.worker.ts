import { defineTasks } from '../platform/workers';
import { verifyPdf } from './verify/verify-pdf';

export default defineTasks({ verifyPdf });
