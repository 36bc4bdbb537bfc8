export { routeForSystemLink as redirectSystemPath } from '@/services/systemLinks'
