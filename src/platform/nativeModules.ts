export { nativeModules } from '../nativeModules';
