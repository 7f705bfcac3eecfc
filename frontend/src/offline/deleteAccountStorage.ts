import AsyncStorage from '@react-native-async-storage/async-storage';

/** Removes everything that the phone holds for `userId`. Every key of an account contains its user id. */
export async function deleteAccountStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(userId)));
}
