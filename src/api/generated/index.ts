// Generated from server/openapi.json by `npm run api:generate`.
export * from './endpoints';
export * from './events';
export * from './limits';
export * from './pagedEndpoints';
export * from './queryHooks';
