export { TrashScreen as default } from '@/features/documents/trash-screen'
