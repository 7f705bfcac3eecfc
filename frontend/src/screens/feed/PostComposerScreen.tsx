import { buildUserPost, extractLinks, type PostContent, postContentSchema } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AttachmentsField } from './AttachmentsField';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { PlayerAvatar } from '../../components/players/Avatar';
import { Footer } from '../../components/screen/Footer';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useViewer } from '../../context/ViewerContext';
import { useFeedActor, usePostOutbox } from '../../hooks/feed';
import { useGroup } from '../../hooks/groups';
import type { RootScreenProps } from '../../navigation/routes';

export function PostComposerScreen({ route, navigation }: RootScreenProps<'PostComposer'>): ReactElement {
  const { groupId, link } = route.params;
  const { linkBaseUrl } = useServices();
  const viewer = useViewer();
  const group = useGroup(groupId).data;
  const author = useFeedActor(groupId);
  const outbox = usePostOutbox(groupId);
  const [postId] = useState(randomUUID);

  const { control, handleSubmit, formState } = useForm<PostContent>({
    resolver: zodResolver(postContentSchema),
    defaultValues: { text: '', links: link ? [link] : [], isPinned: false },
  });
  const textField = useController({ control, name: 'text' }).field;
  const linksField = useController({
    control,
    name: 'links',
    rules: { deps: formState.isSubmitted ? ['text'] : [] },
  }).field;
  const pinField = useController({ control, name: 'isPinned' }).field;
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function changeText(text: string): void {
    // A URL that is being typed is incomplete, so only a paste is converted before posting.
    const isPaste = Math.abs(text.length - textField.value.length) > 1;
    const content = isPaste ? extractLinks(text, linkBaseUrl, linksField.value) : null;

    if (content) linksField.onChange(content.links);
    textField.onChange(content?.text ?? text);
  }

  function submitPost({ text, links, isPinned }: PostContent): void {
    const content = extractLinks(text, linkBaseUrl, links);
    const post = buildUserPost({ ...content, postId, groupId, isPinned }, author, Date.now());
    if (!navigation.isFocused() || !outbox.submitItem(post)) return;

    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader isModal title="New post" />
      <ScrollContent>
        <Row>
          <PlayerAvatar userId={viewer.id} />
          <Column gap={1} isFlexible>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {viewer.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {`To members of ${group?.name ?? 'the group'}`}
            </AppText>
          </Column>
        </Row>
        <TextField
          isLabelHidden
          multiline
          autoFocus={!link}
          label="Your post"
          placeholder="Share news, a result or a question"
          value={textField.value}
          onChangeText={changeText}
          error={formState.errors.text?.message}
          style={{ minHeight: 120 }}
        />
        <AttachmentsField groupId={groupId} links={linksField.value} onChange={linksField.onChange} />
        {author.role === 'admin' && (
          <ListCard>
            <SwitchRow
              icon="megaphone-outline"
              title="Pin as announcement"
              subtitle="Replaces the pinned post and notifies members"
              isOn={pinField.value}
              onChange={pinField.onChange}
            />
          </ListCard>
        )}
      </ScrollContent>
      <Footer>
        <Button label="Post" onPress={() => handleSubmit(submitPost)()} />
      </Footer>
    </Screen>
  );
}
