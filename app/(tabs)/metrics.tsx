export { MetricsScreen as default } from '@/screens/metrics/MetricsScreen';
