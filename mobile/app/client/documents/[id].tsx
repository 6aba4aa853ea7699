export { ViewerScreen as default } from '@/features/documents/viewer/viewer-screen'
