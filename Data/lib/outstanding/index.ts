export * from './ageing';
export * from './ledger';
export * from './routes';
export * from './schema';
export * from './terms';
