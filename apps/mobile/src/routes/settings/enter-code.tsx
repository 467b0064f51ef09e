export { RecoveryEntryScreen as default } from '../../features/settings/recovery-entry-screen';
