export { DeletionsScreen as default } from '@/features/deletion/deletions-screen'
