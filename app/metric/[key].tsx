export { MetricDetailScreen as default } from '@/screens/metric-detail/MetricDetailScreen';
