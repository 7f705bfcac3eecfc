export type ContactErrorCode = 'contact_is_self';
