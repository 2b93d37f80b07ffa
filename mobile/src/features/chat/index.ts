export { ChatAction } from './ChatAction';
export { ChatOutbox } from './ChatOutbox';
export { ChatScreen } from './ChatScreen';
