// One line for each component that runs in the background while a member is signed in.
export { ChatService } from '@/components/chat/ChatService';
export { PushListener } from '@/components/notifications/PushListener';
export {};
export { LostBidChecker } from '@/components/auctions/LostBidChecker';
export { EndingReminders } from '@/components/auctions/EndingReminders';
export { DraftSender } from '@/components/composer/DraftSender';
export { ReportService } from '@/components/reports/ReportService';
