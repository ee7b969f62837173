export { AboutScreen as default } from '@/screens/legal/AboutScreen';
