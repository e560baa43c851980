import type { SignedImage } from '../../../../api';
import type { ResizedPhoto } from '../../../../native/NativeServices';

/** A photo that was just picked, or an image that the edited post already has. */
export type Attachment = ResizedPhoto | SignedImage;

export interface PostDraft {
  text: string;
  attachments: Attachment[];
}
