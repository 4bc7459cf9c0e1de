export * from './client';
export * from './firm';
export * from './journeys';
export * from './server';
export * from './sign-in';
