import type { ContactErrorCode } from '@crosscourt/domain';

export const contactErrorMessages: Record<ContactErrorCode, string> = {
  contact_is_self: 'You can’t add yourself as a contact.',
};
