export { PhotoBoothScreen as default } from '../../../../../features/photo-booth/photo-booth-screen';
