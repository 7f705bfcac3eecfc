import { resolveLink } from './resolveLink';

export const linkHandlers = { resolveLink };
