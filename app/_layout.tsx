export { RenderErrorScreen as ErrorBoundary } from '@/screens/navigation/RenderErrorScreen';
export { RootNavigator as default } from '@/screens/navigation/RootNavigator';
