export * from './lists';
export * from './routes';
