import { createGroup } from './createGroup';
import { joinGroup } from './joinGroup';

export const groupHandlers = { createGroup, joinGroup };
