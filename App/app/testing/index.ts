export * from './device';
export * from './drafts';
export * from './phone';
export * from './stand-in';
