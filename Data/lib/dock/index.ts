export * from './scan';
export * from './totals';
