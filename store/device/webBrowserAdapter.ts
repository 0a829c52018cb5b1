import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import type { ExternalLink } from '../services';

/** Set by app.config.ts. */
interface LinkConfig {
  supportUrl: string;
  appStoreReviewUrl: string;
  playStoreReviewUrl: string;
}

export async function openLink(link: ExternalLink): Promise<void> {
  const { supportUrl, appStoreReviewUrl, playStoreReviewUrl } = Constants.expoConfig?.extra as LinkConfig;
  const reviewUrl = Platform.OS === 'ios' ? appStoreReviewUrl : playStoreReviewUrl;
  await openBrowserAsync(link === 'support' ? supportUrl : reviewUrl);
}
