export { WaitingFilesScreen as default } from '@/features/documents/waiting-files-screen'
