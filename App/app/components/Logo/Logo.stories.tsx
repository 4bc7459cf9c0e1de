import { Logo } from '..';

export default { title: 'Logo' };

export const Large = () => <Logo size={96} />;
