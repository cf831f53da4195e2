import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoLibrary } from '../device/photoLibrary';

export const nativePhotoLibrary: PhotoLibrary = {
  pickPhotos: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
