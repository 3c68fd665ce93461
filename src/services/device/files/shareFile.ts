import { Platform } from 'react-native';
import Share from 'react-native-share';

export async function shareFile(uri: string, mimeType: string): Promise<'shared' | 'cancelled'> {
  const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  // Most Android targets return no result, so `success` is false after a completed share too.
  return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
}
