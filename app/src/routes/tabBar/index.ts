export { buildTabOptions } from './buildTabOptions';
export { FloatingTabBar } from './FloatingTabBar';
