export * from './facts';
export * from './flags';
export * from './period';
export * from './routes';
export * from './schema';
export * from './suggestions';
export * from './terms';
