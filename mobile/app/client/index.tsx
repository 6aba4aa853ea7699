export { ClientHomeScreen as default } from '@/features/client-home/client-home-screen'
