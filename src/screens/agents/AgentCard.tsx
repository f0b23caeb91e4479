import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { type Agent, useRevokeAgent } from '../../api/agents';
import { useFolders } from '../../api/folders';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { MenuAction } from '../../components/ContextMenu';
import { Icon } from '../../components/Icon';
import { MenuButton } from '../../components/MenuButton';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { useIsLargeText } from '../../components/useIsLargeText';
import { formatCount } from '../../formatting/formatCount';
import { radii, TAP_TARGET_SIZE } from '../../theme/layout';
import type { Theme } from '../../theme/theme';
import { useStyles } from '../../theme/ThemeProvider';
import { ACCESS_LABELS, describeLastUse } from './agentLabels';

const AVATAR_SIZE = 44;

export function AgentCard({ agent }: { agent: Agent }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const revokeAgent = useRevokeAgent(agent.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const openActivity = (outcome?: 'refused') =>
    navigation.navigate('AgentActivity', { agentId: agent.id, outcome });
  const activityAction: MenuAction = {
    label: 'Activity',
    icon: 'pulse-outline',
    onPress: () => openActivity(),
  };
  const revokeAction: MenuAction = {
    label: 'Revoke',
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };
  return (
    <Card>
      <View style={styles.header}>
        <Pressable
          role="button"
          onPress={() => openActivity()}
          style={({ pressed }) => [styles.identity, pressed && styles.pressed]}
        >
          {agent.revokedAt ? (
            <IconTile icon="sparkles" size={AVATAR_SIZE} />
          ) : (
            <Avatar
              subject={{ id: agent.id, displayName: agent.name, isAgent: true }}
              size={AVATAR_SIZE}
            />
          )}
          <View style={styles.fill}>
            <Text variant="button" numberOfLines={isLargeText ? 3 : 1}>
              {agent.name}
            </Text>
            <Text variant="secondary" color="textMetadata">
              {describeLastUse(agent)}
            </Text>
          </View>
        </Pressable>
        <MenuButton
          label={`Options for ${agent.name}`}
          variant="plain"
          actions={
            agent.revokedAt ? [activityAction] : [activityAction, revokeAction]
          }
        />
      </View>
      {!agent.revokedAt && <AccessBadges agent={agent} />}
      {!agent.revokedAt && agent.recentRefusalCount > 0 && (
        <Pressable
          role="button"
          onPress={() => openActivity('refused')}
          style={({ pressed }) => [styles.refusals, pressed && styles.pressed]}
        >
          <Icon name="hand-left-outline" size={20} color="error" />
          <Text variant="label" color="error" style={styles.fill}>
            {formatCount(agent.recentRefusalCount, 'request')} refused in the
            last day
          </Text>
          <Icon name="chevron-forward" size={20} color="error" />
        </Pressable>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Revoke ${agent.name}?`}
          message="It loses access right away."
          confirmLabel="Revoke"
          isDestructive
          isPending={revokeAgent.isPending || revokeAgent.isSuccess}
          onConfirm={revokeAgent.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function AccessBadges({
  agent: { access, scope, folderIds },
}: {
  agent: Agent;
}) {
  const styles = useStyles(createStyles);
  const scopeFolders = useFolders().data?.filter(folder =>
    folderIds.includes(folder.id),
  );
  return (
    <View style={styles.badges}>
      <Badge
        tone="agent"
        icon={access === 'write' ? 'pencil' : 'eye-outline'}
        label={ACCESS_LABELS[access]}
      />
      {scope === 'workspace' && (
        <Badge icon="briefcase-outline" label="Whole workspace" />
      )}
      {scopeFolders?.map(folder => (
        <View key={folder.id} style={styles.folderBadge}>
          <Badge icon="folder-outline" label={folder.name} />
        </View>
      ))}
      {scope === 'folders' && scopeFolders?.length === 0 && (
        <Badge
          tone="warning"
          icon="folder-outline"
          label="Its folders were deleted"
        />
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
    identity: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingLeft: 16,
      paddingVertical: 14,
    },
    fill: { flex: 1 },
    pressed: { opacity: 0.5 },
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 6,
      paddingHorizontal: 16,
      paddingBottom: 14,
    },
    folderBadge: { maxWidth: '100%' },
    refusals: {
      minHeight: TAP_TARGET_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginHorizontal: 12,
      marginBottom: 12,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: radii.tile,
      borderCurve: 'continuous',
      backgroundColor: colors.errorFill,
    },
  });
}
