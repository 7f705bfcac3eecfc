import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { parseReplyBlocks, type ReplyBlock } from './replyBlocks';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Layout';
import { createThemedStyles } from '../../context/ThemeContext';

const MARKER_SIZE = 24;
const MARKER_GAP = 10;
const MAX_INDENT_LEVEL = 2;

function ListMarker({ marker }: { marker: number | 'bullet' }): ReactElement {
  const styles = useStyles();
  if (marker === 'bullet') return <View style={styles.bullet} />;

  return (
    <View style={styles.number}>
      <AppText variant="captionStrong" color="link">
        {marker}
      </AppText>
    </View>
  );
}

function BlockRow({ marker, indentLevel, spans }: ReplyBlock): ReactElement {
  const marginLeft = Math.min(indentLevel, MAX_INDENT_LEVEL) * (MARKER_SIZE + MARKER_GAP);

  return (
    <Row accessible gap={MARKER_GAP} align="flex-start" style={{ marginLeft }}>
      {marker !== null && <ListMarker marker={marker} />}
      <AppText selectable isFlexible>
        {spans.map(({ text, isBold }, index) => (
          <AppText key={index} variant={isBold ? 'bodyStrong' : 'body'}>
            {text}
          </AppText>
        ))}
      </AppText>
    </Row>
  );
}

export function ReplyText({ markdown }: { markdown: string }): ReactElement[] {
  const blocks = useMemo(() => parseReplyBlocks(markdown), [markdown]);
  return blocks.map((block, index) => <BlockRow key={index} {...block} />);
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    marginTop: -1,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE,
    backgroundColor: colors.linkTint,
  },
  bullet: { width: 6, height: 6, marginTop: 8, borderRadius: 3, backgroundColor: colors.link },
}));
