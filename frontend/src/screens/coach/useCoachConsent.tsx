import { CoachConsentSheet } from './CoachConsentSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { useIsOnline } from '../../hooks/useNetwork';
import { useSettings } from '../../hooks/users';

interface CoachConsent {
  /** Calls `sendQuestion`, after asking for consent if the player has not given it. */
  ensureConsent: (sendQuestion: () => void) => void;
  showDisclosure: () => void;
}

export function useCoachConsent(): CoachConsent {
  const showSheet = useShowSheet();
  const isOnline = useIsOnline();
  const { hasCoachConsent } = useSettings();

  function ensureConsent(sendQuestion: () => void): void {
    // Offline the question fails without being sent, and its retry asks for consent.
    if (hasCoachConsent || !isOnline) sendQuestion();
    else showSheet(<CoachConsentSheet hasConsent={false} onChanged={sendQuestion} />);
  }

  return {
    ensureConsent,
    showDisclosure: () => showSheet(<CoachConsentSheet hasConsent={hasCoachConsent} />),
  };
}
