export { querySleepDays } from './MetricQuery';
