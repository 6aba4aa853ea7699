export { OwnRequestsScreen as default } from '@/features/requests/own-requests-screen'
