export { RenderErrorScreen as ErrorBoundary } from '@/screens/navigation/errorScreens';
export { RootNavigator as default } from '@/screens/navigation/RootNavigator';
