import { Linking } from 'react-native';
import { isAllowedLink } from '#content/links';
import { showToast } from '../../components/Toast';

export function openLink(href: string): void {
  if (isAllowedLink(href)) {
    Linking.openURL(href).catch(() => showToast('Couldn’t open that link.'));
  }
}
