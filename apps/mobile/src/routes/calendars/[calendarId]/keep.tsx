export { KeepScreen as default } from '../../../features/checkout/keep-screen';
