import { addContact } from './addContact';
import { removeContact } from './removeContact';

export const contactHandlers = { addContact, removeContact };
