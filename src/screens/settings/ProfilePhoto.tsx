import { StyleSheet, View } from 'react-native';
import { describeImageError } from '../../api/images';
import { usePickAvatar, useDeleteAvatar } from '../../api/users';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useCurrentUser } from '../../store/hooks';

export function ProfilePhoto() {
  const user = useCurrentUser();
  const pickAvatar = usePickAvatar();
  const deleteAvatar = useDeleteAvatar();
  return (
    <View style={styles.container}>
      <Avatar subject={user} size={96} />
      <View style={styles.buttons}>
        <Button
          label={user.avatarUrl ? 'Change photo' : 'Add a photo'}
          variant="outline"
          isSmall
          isPending={pickAvatar.isPending}
          onPress={() =>
            pickAvatar.mutate(undefined, {
              onError: error => showToast(describeImageError(error)),
            })
          }
        />
        {user.avatarUrl && (
          <Button
            label="Remove photo"
            variant="plain"
            isSmall
            isPending={deleteAvatar.isPending}
            onPress={deleteAvatar.mutate}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingTop: 12,
    paddingBottom: 24,
    alignItems: 'center',
    gap: 16,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
  },
});
