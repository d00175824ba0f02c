export * from './createRouteFixture';
export * from './routeRequests';
