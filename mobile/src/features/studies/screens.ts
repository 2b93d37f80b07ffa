// One chunk for both screens: what two chunks share would move into the start-up bundle.
export { AddStudyScreen } from './AddStudyScreen';
export { CorrectStudyScreen } from './CorrectStudyScreen';
