export { HubScreen as default } from '@/screens/hub/HubScreen';
