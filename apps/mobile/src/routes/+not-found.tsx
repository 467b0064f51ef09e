export { MissingCalendar as default } from '../components/missing-calendar';
