import { Linking, Platform } from 'react-native';
import { isAllowedLink } from '#content/links';
import { showToast } from '../components/Toast';
import { useServices } from '../services/ServicesContext';

const APP_LINK_PATH = /^\/app\/(items|rooms|folders|join)\//;

/** iOS sends an app's own universal links to the browser, so a phone opens them by the URL scheme. */
function getDeviceUrl(href: string, serverUrl: string): string {
  const path = href.startsWith(serverUrl) ? href.slice(serverUrl.length) : '';
  return Platform.OS !== 'web' && APP_LINK_PATH.test(path)
    ? `sheaf:/${path}`
    : href;
}

/** Returns a function that opens a link from a document, a message or a comment. */
export function useOpenLink(): (href: string) => void {
  const { serverUrl } = useServices();
  return href => {
    if (isAllowedLink(href)) {
      Linking.openURL(getDeviceUrl(href, serverUrl)).catch(() =>
        showToast('Couldn’t open that link.'),
      );
    }
  };
}
