import { lazyScreen } from '@/components/layout';

export { ChatAction } from './ChatAction';
export { ChatOutbox } from './ChatOutbox';
export const ChatScreen = lazyScreen(async () => (await import('./ChatScreen')).ChatScreen);
