// Only the default storage is excluded from iOS backups; one from `createAsyncStorage` is not.
import AsyncStorage from '@react-native-async-storage/async-storage'

export const keyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  // `AsyncStorage.clear` deletes the directory on iOS, and with it the backup exclusion.
  clear: async () => AsyncStorage.removeMany(await AsyncStorage.getAllKeys())
}
