import { z } from 'zod';

export const submitReceiptSchema = z.object({ receipt: z.string().min(1) });

export const usageSchema = z
  .object({
    itemCount: z
      .number()
      .describe(
        'The items outside the trash: all of them under an item limit, otherwise those that the caller may open.',
      ),
  })
  .meta({ id: 'Usage' });

export type SubmitReceiptInput = z.infer<typeof submitReceiptSchema>;
export type Usage = z.infer<typeof usageSchema>;
