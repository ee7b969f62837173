export type { SleepSegment } from './sleepTimeline';
