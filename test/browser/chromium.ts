import { sync as findOnPath } from 'which';

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
