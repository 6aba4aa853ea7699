export { FolderScreen as default } from '@/features/return-import/folder-screen'
