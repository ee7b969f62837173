export { SyncCheckScreen as default } from '@/screens/sync-check/SyncCheckScreen';
