import { countCharacters } from '../utils/text';
import { Typography } from './Typography';

/** Shown instead of setting maxLength, which breaks Hangul composition. */
export function CharacterCounter({
  text,
  characterLimit,
}: {
  text: string;
  characterLimit: number;
}) {
  const characterCount = countCharacters(text);
  return (
    <Typography
      variant="caption"
      align="right"
      color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
    >
      {`${characterCount}/${characterLimit}`}
    </Typography>
  );
}
