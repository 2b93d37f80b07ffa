import { buildWeb } from './lib/web.js';

buildWeb();
