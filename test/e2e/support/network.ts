import { getTestConfig } from '@/dev/stack/config';

function isServerUrl(url) {
  return Number(url.port) !== getTestConfig().ports.web;
}

/** Unlike `setOffline`, this lets the app's own files load, as they do on a phone. */
export function blockServer(context) {
  return context.route(isServerUrl, (route) => route.abort('internetdisconnected'));
}

export function unblockServer(context) {
  return context.unroute(isServerUrl);
}
