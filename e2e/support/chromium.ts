import which from 'which';

export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
