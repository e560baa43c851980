import type { UploadFile } from '../native/NativeServices';
import type { UploadPostImageApiResponse } from './generatedApi';

const uploadTimeoutMs = 60_000;

interface UploadOptions {
  apiUrl: string;
  token: string | null;
  file: UploadFile;
  onProgress: (fraction: number) => void;
}

/** Uses XMLHttpRequest because fetch reports no upload progress. Rejects with an error in RTK Query's format. */
export function uploadPostImage({
  apiUrl,
  token,
  file,
  onProgress,
}: UploadOptions): Promise<UploadPostImageApiResponse> {
  const formData = new FormData();
  formData.append('file', file as Blob);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', `${apiUrl}/post-images`);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.responseType = 'json';
    request.timeout = uploadTimeoutMs;
    request.upload.onprogress = event =>
      onProgress(event.total > 0 ? event.loaded / event.total : 0);
    request.onload = () =>
      request.status === 200
        ? resolve(request.response)
        : reject({ status: request.status, data: request.response });
    request.onerror = () => reject({ status: 'FETCH_ERROR' });
    request.ontimeout = () => reject({ status: 'TIMEOUT_ERROR' });
    request.send(formData);
  });
}
