export { PermissionsScreen as default } from '@/screens/permissions/PermissionsScreen';
