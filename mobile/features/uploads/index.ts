export { RequestUploadStatus } from './upload-status'
export { openUploadSheet } from './sheet-target'
export { useConfirmSignOut } from './unsent-questions'
export { useComingCount } from './use-queue'
