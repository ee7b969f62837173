export { clampToRange } from './catalog';
