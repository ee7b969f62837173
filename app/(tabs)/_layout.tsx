export { TabNavigator as default } from '@/screens/navigation/TabNavigator';
