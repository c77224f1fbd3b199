export { UnknownRouteRedirect as default } from '../src/navigation/UnknownRouteRedirect';
