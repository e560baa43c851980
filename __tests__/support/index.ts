export * from './accountBuilders';
export * from './dataBuilders';
export * from './deviceBuilders';
export * from './renderApp';
export * from './setUpFakes';
export * from './userActions';
