export { SettingsNavigator as default } from '@/screens/navigation/RootNavigator';
