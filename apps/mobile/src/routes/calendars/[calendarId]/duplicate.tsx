export { DuplicateScreen as default } from '../../../features/new-calendar/duplicate-screen';
