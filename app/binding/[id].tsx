export { BindingScreen as default } from '@/screens/bindings/BindingScreen';
