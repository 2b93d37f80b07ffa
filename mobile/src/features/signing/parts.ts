export { DeviceList } from './devices/DeviceList';
export { DocumentScreen } from './reader/DocumentScreen';
export { SignatureCards } from './SignatureCards';
export { SignatureStep } from './SignatureStep';
export { SignScreen } from './SignScreen';
export { VerifyScreen } from './verify/VerifyScreen';
