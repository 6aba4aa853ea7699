export { ClientDetailScreen as default } from '@/features/register/client-detail-screen'
