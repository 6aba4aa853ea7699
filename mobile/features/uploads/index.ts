export { RequestUploadStatus } from './upload-status'
export { openUploadSheet, useComingCount, useConfirmSignOut } from './use-queue'
