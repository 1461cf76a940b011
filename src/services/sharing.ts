import { Share } from 'react-native';

export interface SharingService {
  shareText(text: string): Promise<unknown>;
}

export const deviceSharing: SharingService = {
  shareText: (message) => Share.share({ message }),
};
