export { ShortcutsScreen as default } from '@/screens/shortcuts/ShortcutsScreen';
