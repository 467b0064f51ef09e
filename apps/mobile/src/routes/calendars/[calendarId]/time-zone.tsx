export { TimeZoneScreen as default } from '../../../features/schedule/time-zone-screen';
