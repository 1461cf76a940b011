import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StorageService {
  /** Resolves to null for a key that has never been written. */
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const deviceStorage: StorageService = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
