import { StyleSheet, Text as NativeText } from 'react-native';
import { splitMentions } from '#content/mentions';
import { getShortName, useParticipants } from '../../api/participants';
import { Text } from '../../components/Text';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';
import { splitLinks } from './splitLinks';

interface MessageBodyProps {
  body: string;
  isEdited?: boolean;
  isInBubble?: boolean;
  numberOfLines?: number;
}

/** The text of a message or comment, with its mentions and links. */
export function MessageBody({
  body,
  isEdited,
  isInBubble,
  numberOfLines,
}: MessageBodyProps) {
  const styles = useStyles(createStyles);
  const openLink = useOpenLink();
  const { getParticipant } = useParticipants();
  const color = isInBubble ? 'textOnOwnMessage' : 'text';

  function renderMention(id: string, key: number) {
    const participant = getParticipant(id);
    const tintStyle = participant.isAgent
      ? styles.agentMention
      : styles.memberMention;
    return (
      <NativeText
        key={key}
        style={isInBubble ? styles.bubbleMention : tintStyle}
      >
        @{getShortName(participant)}
      </NativeText>
    );
  }

  function renderText(source: string) {
    return splitLinks(source).map(({ text, href }, index) =>
      href ? (
        <NativeText
          key={index}
          role="link"
          onPress={() => openLink(href)}
          style={[styles.link, !isInBubble && styles.tintedLink]}
        >
          {text}
        </NativeText>
      ) : (
        text
      ),
    );
  }

  return (
    <Text color={color} numberOfLines={numberOfLines}>
      {splitMentions(body).map((segment, index) =>
        segment.type === 'mention'
          ? renderMention(segment.id, index)
          : renderText(segment.text),
      )}
      {isEdited && (
        <Text variant="caption" color={isInBubble ? color : 'textMetadata'}>
          {' (edited)'}
        </Text>
      )}
    </Text>
  );
}

function createStyles({ colors }: Theme) {
  const mention = {
    fontFamily: fonts.medium,
    borderRadius: 6,
    paddingHorizontal: 3,
  };
  return StyleSheet.create({
    memberMention: {
      ...mention,
      color: colors.document,
      backgroundColor: colors.documentFill,
    },
    agentMention: {
      ...mention,
      color: colors.agent,
      backgroundColor: colors.agentFill,
    },
    bubbleMention: { fontFamily: fonts.semiBold },
    link: { textDecorationLine: 'underline' },
    tintedLink: { color: colors.document },
  });
}
