export * from './client';
export * from './firm';
export * from './server';
export * from './sign-in';
