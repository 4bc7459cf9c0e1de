import { ErrorBoundary } from '..';

export default { title: 'ErrorBoundary', parameters: { placement: {} } };

function Broken(): never {
  throw new Error('A fault');
}

export const Failed = () => (
  <ErrorBoundary>
    <Broken />
  </ErrorBoundary>
);
