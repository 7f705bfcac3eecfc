import { type AppLink, formatLinkUrl } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { GroupPickerSheet } from './GroupPickerSheet';
import { getLinkTargetNoun } from './linkDescriptions';
import { LinkPreview } from './LinkPreview';
import { SendLinkSheet } from './SendLinkSheet';
import { useServices } from '../../context/ServicesContext';
import { showErrorToast, showToast } from '../../utils/feedback';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet, useShowSheet } from '../sheets/SheetHost';

/** `title` names the target in the text that is shared outside the app. */
export function ShareSheet({ link, title }: { link: AppLink; title: string }): ReactElement {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const closeSheet = useCloseSheet();
  const { sharing, linkBaseUrl } = useServices();
  const url = formatLinkUrl(link, linkBaseUrl);

  function replaceSheet(sheet: ReactElement): void {
    closeSheet();
    showSheet(sheet);
  }

  function openComposer(groupId: string): void {
    navigation.navigate('PostComposer', { groupId, link });
  }

  function shareUrl(): void {
    closeSheet();
    sharing.shareText(`${title} on Crosscourt\n${url}`).catch(showErrorToast);
  }

  function copyUrl(): void {
    closeSheet();
    setStringAsync(url).then(() => showToast('success', 'Link copied'), showErrorToast);
  }

  return (
    <Sheet title={`Share ${getLinkTargetNoun(link)}`}>
      <LinkPreview link={link} />
      <ListCard>
        <ListRow
          icon="paper-plane-outline"
          title="Send in a message"
          onPress={() => replaceSheet(<SendLinkSheet link={link} />)}
        />
        <ListRow
          icon="people-outline"
          tone="success"
          title="Post to a group"
          onPress={() =>
            replaceSheet(<GroupPickerSheet title="Post to which group?" onSelect={openComposer} />)
          }
        />
        <ListRow icon="share-outline" tone="warning" title="Share to another app" onPress={shareUrl} />
        <ListRow icon="link" tone="neutral" title="Copy link" trailing={null} onPress={copyUrl} />
      </ListCard>
    </Sheet>
  );
}
