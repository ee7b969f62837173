export { queryReading } from './readings';
