export * from './booking';
export * from './books';
export * from './fixtures';
export * from './locators';
export * from './steps';
