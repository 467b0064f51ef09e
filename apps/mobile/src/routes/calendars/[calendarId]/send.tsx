export { SendScreen as default } from '../../../features/checkout/send-screen';
