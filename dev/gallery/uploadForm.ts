import type {UploadRequest} from '@services/gallery/transport';

export function createFormData({fields, image}: UploadRequest): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('image', image, 'photo.jpg');
  return form;
}
