import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useItem } from '../../api/items';
import { useParticipants } from '../../api/participants';
import { useVersionPreview, useVersions } from '../../api/versions';
import { ButtonGroup } from '../../components/ButtonGroup';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonPage } from '../../components/Skeleton';
import { MaxFontScaleContext, Text } from '../../components/Text';
import { useGoBack } from '../../hooks/useGoBack';
import { useCurrentUser } from '../../store/hooks';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography';
import { RenderedContentView } from '../blocks/RenderedContentView';
import { QueryLoadError } from '../connection/QueryLoadError';
import { AgentRunActions } from './AgentRunActions';
import { ChangeSummary } from './ChangeSummary';
import { describeVersion, formatVersionTime } from './describeVersion';
import { ItemImage } from '../blocks/ItemImage';
import { RestoreButton } from './RestoreButton';

export function VersionPreviewScreen({
  route,
}: StaticScreenProps<{ itemId: string; versionId: string }>) {
  const { itemId, versionId } = route.params;
  const goBack = useGoBack();
  const user = useCurrentUser();
  const { getParticipant } = useParticipants();
  const { data: item } = useItem(itemId);
  const {
    data: preview,
    error,
    refetch,
  } = useVersionPreview(itemId, versionId);
  const {
    data: versions = [],
    hasNextPage,
    fetchNextPage,
  } = useVersions(itemId);
  const index = versions.findIndex(({ id }) => id === versionId);
  const listedVersion = index === -1 ? undefined : versions[index];
  const version = listedVersion ?? preview?.version;

  const isLastLoaded = index === versions.length - 1;
  useEffect(() => {
    if (isLastLoaded && hasNextPage) {
      fetchNextPage();
    }
  }, [isLastLoaded, hasNextPage, fetchNextPage]);

  const header = (
    <ScreenHeader
      title={version && formatVersionTime(version.createdAt)}
      subtitle={
        version &&
        (preview?.agentRun
          ? `Edited by ${getParticipant(version.authorId).displayName}`
          : describeVersion(version, getParticipant(version.authorId), user.id))
      }
      onBack={goBack}
      actions={
        listedVersion && (
          <VersionStepper
            newerId={versions[index - 1]?.id}
            olderId={versions[index + 1]?.id}
          />
        )
      }
    />
  );
  if (!preview) {
    return (
      <Screen background="surfaceEditor" header={header}>
        {error ? (
          <QueryLoadError subject="this version" onRetry={refetch} />
        ) : (
          <SkeletonPage />
        )}
      </Screen>
    );
  }
  return (
    <Screen background="surfaceEditor" header={header}>
      <RenderedContentView
        key={versionId}
        title={item?.title ?? ''}
        content={preview.content}
        summary={<ChangeSummary preview={preview} />}
        renderImage={image => <ItemImage itemId={itemId} image={image} />}
      />
      <ScreenFooter>
        <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
          {preview.agentRun ? (
            <AgentRunActions
              key={versionId}
              itemId={itemId}
              runId={versionId}
              isUndone={preview.agentRun.undoneAt !== null}
            />
          ) : (
            <>
              <Text variant="secondary" color="textMetadata" isCentered>
                {listedVersion?.isCurrent
                  ? 'This is the current version.'
                  : 'Your current version stays in the history.'}
              </Text>
              <RestoreButton
                itemId={itemId}
                versionId={versionId}
                label="Restore this version"
                icon="arrow-undo-outline"
                isDisabled={listedVersion?.isCurrent}
              />
            </>
          )}
        </MaxFontScaleContext>
      </ScreenFooter>
    </Screen>
  );
}

function VersionStepper({
  newerId,
  olderId,
}: {
  newerId?: string;
  olderId?: string;
}) {
  const navigation = useNavigation();
  const showVersion = (versionId?: string) =>
    navigation.dispatch(CommonActions.setParams({ versionId }));
  return (
    <ButtonGroup>
      <IconButton
        variant="plain"
        icon="chevron-up"
        label="Newer version"
        isDisabled={!newerId}
        onPress={() => showVersion(newerId)}
      />
      <IconButton
        variant="plain"
        icon="chevron-down"
        label="Older version"
        isDisabled={!olderId}
        onPress={() => showVersion(olderId)}
      />
    </ButtonGroup>
  );
}
