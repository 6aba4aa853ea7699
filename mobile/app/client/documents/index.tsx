export { MyDocumentsScreen as default } from '@/features/documents/my-documents-screen'
