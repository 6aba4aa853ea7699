export { UploadsScreen as default } from '@/features/uploads/uploads-screen'
