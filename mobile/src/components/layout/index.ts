export { COLUMN, Frame } from './Frame';
export { KeyboardProvider } from './keyboard';
export { Pending, type Loadable } from './Pending';
export { reveal } from './reveal';
export { ListScreen, Screen } from './Screen';
export { useGradual } from './use-gradual';
export { useJustShown } from './use-just-shown';
