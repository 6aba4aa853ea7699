export { BatchScreen as default } from '@/features/requests/batches/batch-detail'
