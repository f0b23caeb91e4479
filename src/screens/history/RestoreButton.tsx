import { StackActions, useNavigation } from '@react-navigation/native';
import { useRestoreVersion } from '../../api/versions';
import { Button, type ButtonProps } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { showEditError } from './showEditError';

interface RestoreButtonProps extends Omit<ButtonProps, 'onPress'> {
  itemId: string;
  versionId: string;
}

export function RestoreButton({
  itemId,
  versionId,
  ...buttonProps
}: RestoreButtonProps) {
  const navigation = useNavigation();
  const { mutate, isPending } = useRestoreVersion(itemId);

  function restoreVersion() {
    mutate(versionId, {
      onSuccess() {
        showToast('Version restored');
        navigation.dispatch(StackActions.popTo('Item', { itemId }));
      },
      onError: error => showEditError(error, 'restore'),
    });
  }

  return (
    <Button {...buttonProps} isPending={isPending} onPress={restoreVersion} />
  );
}
