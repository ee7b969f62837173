export { BindingsScreen as default } from '@/screens/bindings/BindingsScreen';
