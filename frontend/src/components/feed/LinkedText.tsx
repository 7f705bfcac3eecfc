import { parseLinkUrl, splitTextAtUrls } from '@crosscourt/domain';
import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../../navigation/useOpenLink';
import type { ColorName } from '../../theme/colors';
import { showErrorToast } from '../../utils/feedback';
import { AppText, type AppTextProps } from '../AppText';

const WEB_URL_PATTERN = /^https?:/i;

/** The app's own URLs open in the app and web URLs in the browser. Any other scheme stays plain text. */
function UrlText({ url, color }: { url: string; color: ColorName }): ReactNode {
  const { linkBaseUrl } = useServices();
  const openLink = useOpenLink();
  const link = parseLinkUrl(url, linkBaseUrl);
  const isTruncated = url.endsWith('…');
  if (isTruncated || (!link && !WEB_URL_PATTERN.test(url))) return url;

  return (
    <AppText
      role="link"
      color={color}
      style={{ textDecorationLine: 'underline' }}
      onPress={() => (link ? openLink(link) : openURL(url).catch(showErrorToast))}
    >
      {url}
    </AppText>
  );
}

/** Text that a player wrote, with its URLs pressable. */
export function LinkedText({ text, ...textProps }: AppTextProps & { text: string }): ReactElement {
  const urlColor = textProps.color === 'onFill' ? 'onFill' : 'link';

  return (
    <AppText {...textProps}>
      {splitTextAtUrls(text).map((segment, index) =>
        segment.isUrl ? <UrlText key={index} url={segment.text} color={urlColor} /> : segment.text,
      )}
    </AppText>
  );
}
