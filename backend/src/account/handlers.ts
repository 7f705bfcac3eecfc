import { deleteAccount } from './deleteAccount';
import { exportDataPage } from './exportDataPage';
import { verifyEmail } from './verifyEmail';

export const accountHandlers = { deleteAccount, exportDataPage, verifyEmail };
