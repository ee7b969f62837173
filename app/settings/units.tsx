export { UnitsScreen as default } from '@/screens/settings/UnitsScreen';
