import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';

import type { TextRecognizer } from '../device/textRecognizer';

export const nativeTextRecognizer: TextRecognizer = {
  recognizeLines: async ({ uri }) => {
    // On iOS an unreadable file crashes ML Kit instead of rejecting.
    if (!new File(uri).exists) throw new Error(`image ${uri} does not exist`);
    const { blocks } = await TextRecognition.recognize(uri);
    return blocks.flatMap((block) => block.lines.map(({ text, frame }) => ({ text, frame })));
  },
};
