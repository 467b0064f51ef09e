export { bundleDevServer as setup } from '../../dev/dev-server-process';
