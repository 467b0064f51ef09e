export { DetailsScreen as default } from '../../../features/calendar-details/details-screen';
