export type AccountErrorCode = 'recent_sign_in_required';
