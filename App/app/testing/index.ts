export * from './device';
export * from './phone';
export * from './stand-in';
