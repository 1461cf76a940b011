import { z } from 'zod/v3';

import type { RecordType } from './recordTypes';

const FORMAT_VERSION = 1;

/** More than the longest record has. It bounds the work on text that is broken elsewhere. */
const CUTS_TO_TRY = 100;

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

export interface Decoded<T> {
  value: T;
  fault?: 'damaged' | 'newer';
}

export function encode(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data: value });
}

function openEnvelope(text: string) {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Opens text that was cut short, by closing it after its last whole record or field. */
function openTruncated(text: string) {
  const cuts = [...text.matchAll(/[,\]}]|$/g)].slice(-CUTS_TO_TRY).reverse();
  for (const { index } of cuts) {
    const kept = text.slice(0, index);
    const envelope = openEnvelope(`${kept}]}`) ?? openEnvelope(`${kept}}}`);
    if (envelope) return envelope;
  }
  return undefined;
}

export function decode<T>(text: string | null, type: RecordType<T>): Decoded<T> {
  if (text === null) return { value: type.empty };
  const intact = openEnvelope(text);
  const envelope = intact ?? openTruncated(text);
  if (!envelope) return { value: type.empty, fault: 'damaged' };
  const { value, whole } = type.salvage(envelope.data);
  if (envelope.version > FORMAT_VERSION) return { value, fault: 'newer' };
  return intact && whole ? { value } : { value, fault: 'damaged' };
}
