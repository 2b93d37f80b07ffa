// In a checkout workers are TypeScript, and `--import tsx` reaches only a main thread.
import { register } from 'tsx/esm/api';

register();
