export { CalendarScreen as default } from '@/features/appointments/calendar-screen'
