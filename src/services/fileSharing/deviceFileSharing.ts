import {getDocumentAsync} from 'expo-document-picker';
import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import type {FileSharing} from './FileSharing';

export const deviceFileSharing: FileSharing = {
  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({overwrite: true});
    file.write(text);
    await shareAsync(file.uri, {mimeType: 'application/json', UTI: 'public.json'});
  },

  async pickFile() {
    // No type filter: Android document providers often report JSON as application/octet-stream.
    const {assets} = await getDocumentAsync();
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return {byteCount: file.size, readText: () => file.text()};
  },
};
