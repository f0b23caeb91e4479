import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode, NetworkError } from '../../api/errors';
import { useGuestItem } from '../../api/guest';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonPage } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesContext';
import { BlockImage } from '../blocks/BlockImage';
import { RenderedContentView } from '../blocks/RenderedContentView';

/** The page behind a guest link. It needs no session. */
export function GuestScreen({ route }: StaticScreenProps<{ token: string }>) {
  const { token } = route.params;
  const navigation = useNavigation();
  const { serverUrl } = useServices();
  const { data, error, refetch } = useGuestItem(token);
  const isRevoked = hasErrorCode(error, 'not_found');
  const item = isRevoked ? undefined : data;
  useEffect(
    () => navigation.setOptions({ title: item?.title ?? 'Shared with you' }),
    [navigation, item?.title],
  );

  function renderContent() {
    if (item) {
      return (
        <RenderedContentView
          title={item.title}
          content={item.content}
          renderImage={image => (
            <BlockImage
              image={image}
              uri={`${serverUrl}/guest/${token}/images/${image.fileId}`}
            />
          )}
        />
      );
    }
    if (isRevoked) {
      return (
        <EmptyState
          icon="unlink-outline"
          title="This link no longer works"
          message="Ask the person who sent it for a new one."
        />
      );
    }
    return error ? (
      <LoadError
        subject="this page"
        isOffline={error instanceof NetworkError}
        onRetry={refetch}
      />
    ) : (
      <SkeletonPage />
    );
  }

  const header = (
    <ScreenHeader
      actions={item && <Badge icon="eye-outline" label="View only" />}
    >
      <View style={styles.brand}>
        <Logo size={32} background="surfaceEditor" />
        <Text variant="title">Sheaf</Text>
      </View>
    </ScreenHeader>
  );
  return (
    <Screen background="surfaceEditor" header={header}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
