export { OfficeHomeScreen as default } from '@/features/office-home/office-home-screen'
