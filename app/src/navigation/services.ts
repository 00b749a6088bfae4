// One line for each component that runs in the background while a member is signed in.
export { ChatService } from '@/components/chat/ChatService';
export { PushListener } from '@/components/notifications/PushListener';
