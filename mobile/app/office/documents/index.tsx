export { InboxScreen as default } from '@/features/documents/inbox-screen'
