export { NewCalendarScreen as default } from '../features/new-calendar/new-calendar-screen';
