import type {SendUpload} from '@services/gallery/transport';
import {createFormData} from './uploadForm';

/** Stands in for expo-file-system's upload task, which has no browser implementation. */
export const sendBrowserUpload: SendUpload = (upload, {signal, onProgress}) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', upload.url);
    for (const [name, value] of Object.entries(upload.headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({loaded, total}) => onProgress({bytesSent: loaded, totalBytes: total});
    request.onload = () => resolve({status: request.status, body: request.responseText});
    request.onerror = request.onabort = ({type}) => reject(new Error(`Upload ended with event "${type}"`));
    signal.addEventListener('abort', () => request.abort());
    request.send(createFormData(upload));
  });
