export { RequestUploadStatus } from './upload-status'
export { openUploadSheet, useConfirmSignOut, useUnsentCount } from './use-queue'
