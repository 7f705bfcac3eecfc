import { type AppLink, attachLink, formatLinkPath, MAX_ATTACHED_LINK_COUNT } from '@crosscourt/domain';
import type { ComponentType, ReactElement } from 'react';

import {
  type AttachmentPickerProps,
  LadderPickerSheet,
  MatchPickerSheet,
  TournamentPickerSheet,
} from './attachmentPickers';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { GroupPickerSheet } from '../../components/links/GroupPickerSheet';
import { getLinkTargetNoun } from '../../components/links/linkDescriptions';
import { LinkPreview } from '../../components/links/LinkPreview';
import { PlayerPickerSheet } from '../../components/players/PlayerPickerSheet';
import { Section } from '../../components/Section';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { TextButton } from '../../components/TextButton';
import type { IconName } from '../../theme/icons';

interface AttachmentOption {
  type: AppLink['type'];
  label: string;
  icon: IconName;
  PickerSheet: ComponentType<AttachmentPickerProps>;
}

const ATTACHMENT_OPTIONS: AttachmentOption[] = [
  { type: 'match', label: 'Match', icon: 'tennisball-outline', PickerSheet: MatchPickerSheet },
  { type: 'ladder', label: 'Ladder', icon: 'podium-outline', PickerSheet: LadderPickerSheet },
  { type: 'tournament', label: 'Tournament', icon: 'trophy-outline', PickerSheet: TournamentPickerSheet },
  { type: 'profile', label: 'Player', icon: 'person-outline', PickerSheet: PlayerPickerSheet },
  { type: 'group', label: 'Group', icon: 'people-outline', PickerSheet: GroupPickerSheet },
];

interface AttachmentsFieldProps {
  groupId: string;
  links: AppLink[];
  onChange: (links: AppLink[]) => void;
}

export function AttachmentsField({ groupId, links, onChange }: AttachmentsFieldProps): ReactElement {
  const showSheet = useShowSheet();
  const isFull = links.length >= MAX_ATTACHED_LINK_COUNT;

  function renderAttachment(link: AppLink): ReactElement {
    const noun = getLinkTargetNoun(link);
    const removeButton = (
      <TextButton
        label="Remove"
        accessibilityLabel={`Remove ${noun}`}
        onPress={() => onChange(links.filter((otherLink) => otherLink !== link))}
      />
    );
    return (
      <Section key={formatLinkPath(link)} label={noun} action={removeButton}>
        <LinkPreview link={link} />
      </Section>
    );
  }

  function renderOption({ type, label, icon, PickerSheet }: AttachmentOption): ReactElement {
    const title = `Attach a ${label.toLowerCase()}`;
    const picker = (
      <PickerSheet
        title={title}
        groupId={groupId}
        onSelect={(id) => onChange(attachLink(links, { type, id }))}
      />
    );
    return (
      <Button
        key={type}
        isSmall
        isFlexible
        variant="tinted"
        icon={icon}
        label={label}
        accessibilityLabel={title}
        isDisabled={isFull}
        onPress={() => showSheet(picker)}
      />
    );
  }

  return (
    <>
      {links.map(renderAttachment)}
      <Section label="Attach">
        <Row gap={8} canWrap>
          {ATTACHMENT_OPTIONS.map(renderOption)}
        </Row>
        <AppText variant="caption" color="textMuted">
          {isFull
            ? `A post holds up to ${MAX_ATTACHED_LINK_COUNT} links.`
            : 'Or paste a Crosscourt link into your post.'}
        </AppText>
      </Section>
    </>
  );
}
