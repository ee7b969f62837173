export { createBucketGrid } from './Series';
