// In a checkout workers are TypeScript. `--import tsx` would look for it from the working folder.
import { register } from 'tsx/esm/api';

register();
