export { EditStandingScreen as default } from '@/features/standing-requests/standing-form-screens'
