import { z } from 'zod';

export const commandTargetSchema = z.enum(['device', 'security', 'elevator']);
export const commandSourceSchema = z.enum(['app', 'automation', 'wallpad']);
export const commandResultSchema = z
  .enum(['ok', 'failed', 'timeout'])
  .meta({ id: 'CommandResult' });

export type CommandTarget = z.infer<typeof commandTargetSchema>;
export type CommandSource = z.infer<typeof commandSourceSchema>;
export type CommandResult = z.infer<typeof commandResultSchema>;
