export { DraftsScreen as default } from '@/features/assistant/drafts-screen'
