import { IANAZone } from 'luxon';
import { z } from 'zod';
import { createTextSchema } from '../../schemas/text.ts';
import { featureKeySchema } from '../complexes/schemas.ts';
import type { Complex } from '../complexes/tables.ts';

export type ComplexSettings = Pick<
  Complex,
  | 'name'
  | 'address'
  | 'completedOn'
  | 'timeZone'
  | 'iotEnabled'
  | 'features'
  | 'gatewayUrl'
>;

const loopbackHostPattern = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const complexNameSchema = createTextSchema(100);
export const complexAddressSchema = createTextSchema(200, { allowEmpty: true });

// Node and PostgreSQL interpret abbreviations and offsets such as +09:00 differently.
export const timeZoneSchema = z
  .string()
  .trim()
  .refine(
    name => /^(UTC$|[A-Z]+\/)/i.test(name) && IANAZone.isValidZone(name),
    'Must be an IANA time zone such as Asia/Seoul',
  )
  .transform(
    timeZone =>
      new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone,
  );

function splitFeatureList(text: string): string[] {
  if (text === 'all') {
    return featureKeySchema.options;
  }
  return text === 'none' ? [] : text.replace(/,$/, '').split(/[\s,]+/);
}

export const featureListSchema = z
  .string()
  .trim()
  .transform(splitFeatureList)
  .pipe(z.array(featureKeySchema))
  .transform(keys =>
    featureKeySchema.options.filter(key => keys.includes(key)),
  );

export const gatewayUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: 'Must be a URL such as https://gateway.example.com/maru',
  })
  .transform(text => new URL(text))
  .pipe(
    z
      .instanceof(URL)
      .refine(
        url =>
          url.protocol === 'https:' || loopbackHostPattern.test(url.hostname),
        'Must use https unless the host is loopback, because gateway responses are not signed',
      )
      .refine(
        url => url.href === url.origin + url.pathname,
        'Must not have credentials, a query or a fragment',
      ),
  )
  .transform(url => url.href.replace(/\/+$/, ''));

export const overlapHoursSchema = z
  .string()
  .refine(
    text => /^\d+$/.test(text) && Number(text) <= 720,
    'Must be an integer from 0 to 720',
  )
  .transform(Number);
