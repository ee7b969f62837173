export { resolveDeepLink as redirectSystemPath } from '@/screens/navigation/deepLinks';
