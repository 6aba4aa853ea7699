export { NewStandingScreen as default } from '@/features/standing-requests/standing-form-screens'
