// Load this only with import(). Both need the gesture and animation libraries, and Metro puts
// whatever two lazy chunks share into the web build's start-up download.
export { GiftedChat } from 'react-native-gifted-chat';
export { default as SheetPanel } from './SheetPanel';
