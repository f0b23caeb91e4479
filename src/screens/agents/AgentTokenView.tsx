import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../services/ServicesContext';
import {
  CARD_GAP,
  gutters,
  HEADER_FADE_HEIGHT,
  radii,
} from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { fonts } from '../../theme/typography';

export function AgentTokenView({
  agent,
  token,
  onClose,
}: Schemas['CreatedAgent'] & { onClose(): void }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { serverUrl } = useServices();
  const copyText = useCopyText();
  const [isCopied, setIsCopied] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = () => (isCopied ? onClose() : setIsConfirming(true));
  usePreventRemove(true, requestClose);

  async function copySecret(text: string) {
    if (await copyText(text)) {
      setIsCopied(true);
    }
  }

  return (
    <Screen header={<ScreenHeader onBack={requestClose} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Avatar
            subject={{ id: agent.id, displayName: agent.name, isAgent: true }}
            size={72}
          />
          <Text variant="title" role="heading" isCentered style={styles.title}>
            {agent.name} is ready
          </Text>
          <Text color="textMetadata" isCentered>
            Give it this token to connect.
          </Text>
        </View>
        <Notice
          tone="warning"
          icon="eye-off-outline"
          message="Copy it now. You won’t see it again."
        />
        <Card>
          <View style={[styles.token, !isLargeText && styles.tokenRow]}>
            <Text
              variant="secondary"
              selectable
              style={[styles.code, !isLargeText && styles.fill]}
            >
              {token}
            </Text>
            <Button
              label="Copy"
              accessibilityLabel="Copy token"
              icon="copy-outline"
              isSmall
              onPress={() => copySecret(token)}
            />
          </View>
        </Card>
        <View>
          <SectionHeader title="Connect your agent" />
          <Snippet
            title="MCP configuration"
            code={formatMcpConfiguration(serverUrl, token)}
            onCopy={copySecret}
          />
        </View>
        <Snippet
          title="Terminal command"
          code={`curl ${serverUrl}/agents/me \\\n  -H "Authorization: Bearer ${token}"`}
          onCopy={copySecret}
        />
      </ScrollView>
      <ScreenFooter>
        <Button label="I’ve saved the token" onPress={onClose} />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmSheet
          title="Leave without the token?"
          message={`You won’t see it again, and ${agent.name} can’t connect without it.`}
          confirmLabel="Leave"
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

function formatMcpConfiguration(serverUrl: string, token: string): string {
  const sheaf = {
    type: 'http',
    url: `${serverUrl}/mcp`,
    headers: { Authorization: `Bearer ${token}` },
  };
  return JSON.stringify({ mcpServers: { sheaf } }, null, 2);
}

function Snippet({
  title,
  code,
  onCopy,
}: {
  title: string;
  code: string;
  onCopy(code: string): void;
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.snippet}>
      <View style={styles.snippetHeader}>
        <Text variant="label" color="textOnOwnMessage" style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon="copy-outline"
          label={`Copy ${title}`}
          variant="plain"
          color="textOnOwnMessage"
          onPress={() => onCopy(code)}
        />
      </View>
      <Text
        variant="caption"
        color="textOnOwnMessage"
        selectable
        style={[styles.code, styles.snippetBody]}
      >
        {code}
      </Text>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    content: {
      gap: CARD_GAP,
      paddingTop: HEADER_FADE_HEIGHT,
      paddingHorizontal: gutters.list,
      paddingBottom: gutters.list,
    },
    introduction: { alignItems: 'center', gap: 4, paddingBottom: 8 },
    title: { paddingTop: 12 },
    fill: { flex: 1, minWidth: 0 },
    code: { fontFamily: fonts.monospace },
    tokenRow: { flexDirection: 'row', alignItems: 'center' },
    token: {
      gap: 12,
      paddingVertical: 14,
      paddingLeft: 16,
      paddingRight: 12,
    },
    snippet: {
      borderRadius: radii.card,
      borderCurve: 'continuous',
      overflow: 'hidden',
      backgroundColor: colors.ownMessage,
    },
    snippetHeader: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 16,
      paddingRight: 4,
    },
    snippetBody: { paddingHorizontal: 16, paddingBottom: 16 },
  });
}
