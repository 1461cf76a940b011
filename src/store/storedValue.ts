import { z } from 'zod/v3';

import type { RecordType } from './recordTypes';

const FORMAT_VERSION = 1;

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

export function decode<T>(text: string | null, type: RecordType<T>): Decoded<T> {
  if (text === null) return { value: type.empty };
  const envelope = openEnvelope(text);
  if (!envelope) return { value: type.empty, fault: 'damaged' };
  const { value, whole } = type.salvage(envelope.data);
  if (envelope.version > FORMAT_VERSION) return { value, fault: 'newer' };
  return whole ? { value } : { value, fault: 'damaged' };
}
