export * from './allocation';
export * from './collection';
export * from './routes';
export * from './schema';
export * from './terms';
