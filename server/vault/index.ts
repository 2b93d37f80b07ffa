import type { Domain } from '../platform';
import { openVault } from './vault';

export { decrypt, encrypt, openVault } from './vault';

export const vault: Domain = { name: 'vault', start: openVault };
