export { healthConnectSource as deviceHealthSource } from './healthConnectSource';
