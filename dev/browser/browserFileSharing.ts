import {getDocumentAsync} from 'expo-document-picker';
import type {FileSharing} from '@services/fileSharing/FileSharing';

/** Downloads the file that a phone would offer in its share sheet. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  /** Opens the document in a new tab, from which the browser can print it. */
  async sharePdfFile(_fileName, html) {
    window.open(URL.createObjectURL(new Blob([html], {type: 'text/html'})));
  },

  async pickFile() {
    const file = (await getDocumentAsync({base64: false})).assets?.[0].file;
    return file ? {byteCount: file.size, readText: () => file.text()} : null;
  },
};
