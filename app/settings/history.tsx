export { StatisticsScreen as default } from '@/screens/statistics/StatisticsScreen';
