export { NewRequestScreen as default } from '@/features/requests/form/new-request-screen'
