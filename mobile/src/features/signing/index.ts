export { CaseSignatures } from './CaseSignatures';
export { SigningDevices } from './devices/SigningDevices';
export { retireThisPhone } from './devices/this-phone';
export { SignatureStep } from './SignatureStep';
export { SignScreen } from './SignScreen';
export { DocumentScreen } from './reader/DocumentScreen';
export { VerifyScreen } from './verify/VerifyScreen';
