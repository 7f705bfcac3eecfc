import { addContact } from './addContact';

export const contactHandlers = { addContact };
