import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const MAX_TITLE_GRAPHEME_COUNT = 80;
/** Bounds the prompt, since one grapheme can have any length. The longest emoji has 15 code units. */
const MAX_TITLE_CODE_UNIT_COUNT = MAX_TITLE_GRAPHEME_COUNT * 16;
const INVISIBLE_TEXT = /^[\s\u200b-\u200f\u2060]*$/;

const titleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_CODE_UNIT_COUNT, `must have a length of at most ${MAX_TITLE_CODE_UNIT_COUNT}`)
  .refine((title) => !INVISIBLE_TEXT.test(title), 'must not be blank')
  .refine(
    (title) => countGraphemes(title) <= MAX_TITLE_GRAPHEME_COUNT,
    `must have at most ${MAX_TITLE_GRAPHEME_COUNT} graphemes`,
  )
  .meta({
    description: `1 to ${MAX_TITLE_GRAPHEME_COUNT} graphemes after trimming.`,
    example: 'Write the report',
  });

export const splitRequestSchema = z
  .strictObject(
    { title: titleSchema },
    {
      // The default message for an unknown field quotes its name, which is the client's text.
      error: (issue) =>
        issue.code === 'unrecognized_keys'
          ? 'Request body has an unknown field; only title is allowed'
          : 'Request body must be a JSON object',
    },
  )
  .meta({ id: 'SplitRequest' });

export const splitResponseSchema = z
  .object({
    steps: z.array(
      z.object({
        title: z.string().meta({ example: 'Open the document' }),
        minutes: z.number().meta({ example: 5 }),
      }),
    ),
  })
  .meta({
    id: 'SplitResponse',
    description: 'Steps as the model proposed them. The app normalizes count, titles and minutes.',
  });

export type SplitRequest = z.infer<typeof splitRequestSchema>;
export type SplitResponse = z.infer<typeof splitResponseSchema>;
