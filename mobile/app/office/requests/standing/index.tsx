export { StandingScreen as default } from '@/features/standing-requests/standing-screen'
