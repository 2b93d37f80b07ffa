import { lazyPart, lazyScreen } from '@/components/layout';

export { CaseSignatures } from './CaseSignatures';
export { SigningDevices } from './devices/SigningDevices';
export { retireThisPhone } from './devices/this-phone';

// One chunk, since code that two chunks share would move into the start-up bundle.
const parts = () => import('./parts');

export const SignatureStep = lazyPart(async () => (await parts()).SignatureStep);
export const SignScreen = lazyScreen(async () => (await parts()).SignScreen);
export const DocumentScreen = lazyScreen(async () => (await parts()).DocumentScreen);
export const VerifyScreen = lazyScreen(async () => (await parts()).VerifyScreen);
