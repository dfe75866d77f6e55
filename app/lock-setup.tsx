export { LockSetupScreen as default } from '@/features/lock/setup/lock-setup-screen';
