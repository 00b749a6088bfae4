import { z } from 'zod';

export const MY_ID = '0194b1a0-0000-7000-8000-000000000000';

/** One way to fill in what a schema leaves open. */
export interface Take {
  /** What each boolean is. */
  flags: boolean;
  /** Whether things belong to the signed-in member. */
  mine: boolean;
  /** Which option of an enum or a union is taken. The items of a list go on from it. */
  option: number;
}

const HOUR_MS = 3_600_000;
const LIST_LENGTH = 2;

let lastId = 0;

function sampleText({ format, pattern }: any, field: string, { mine, option }: Take): string {
  const ahead = /end|expire|until|due/i.test(field);
  const time = new Date(Date.now() + (ahead ? HOUR_MS : -HOUR_MS)).toISOString();
  if (format === 'date-time') return time;
  if (format === 'date') return time.slice(0, 10);
  if (/[gu]uid/.test(format)) return mine ? MY_ID : MY_ID.slice(0, -6) + String(++lastId).padStart(6, '0');
  if (pattern && new RegExp(pattern).test('12.50')) return '12.50';
  if (/urls?$/i.test(field)) return `/media/${++lastId}.jpg`;
  return field === 'currency' ? (option % 2 === 0 ? 'BBD' : 'USD') : `Sample ${field} ${++lastId}`;
}

function sample(shape: any, field: string, take: Take): unknown {
  const choose = (options: any[]) => options.at(take.option % options.length);
  const union = Array.isArray(shape.type)
    ? shape.type.map((type: string) => ({ ...shape, type }))
    : (shape.anyOf ?? shape.oneOf);
  if (union) {
    if (field === 'nextCursor') return null;
    return sample(choose(union.filter(({ type }: any) => type !== 'null')), field, take);
  }
  if ('const' in shape) return shape.const;
  if (shape.enum) return choose(shape.enum);
  switch (shape.type) {
    case 'object':
      return Object.fromEntries(
        (shape.propertyNames?.enum ?? Object.keys(shape.properties ?? {})).map((name: string) => [
          name,
          sample(shape.properties?.[name] ?? shape.additionalProperties, name, take),
        ]),
      );
    case 'array':
      return Array.from({ length: LIST_LENGTH }, (_, index) =>
        sample(shape.items, field, { ...take, mine: take.mine && index === 0, option: take.option + index }),
      );
    case 'string':
      return sampleText(shape, field, take);
    case 'boolean':
      return take.flags;
    case 'null':
      return null;
    default:
      return Math.min(shape.maximum ?? Infinity, Math.max(shape.minimum ?? 0, 3));
  }
}

/** A value that the schema accepts. It throws for a schema that it can't satisfy, so teach it that kind. */
export function sampleOf<Schema extends z.ZodType>(schema: Schema, take: Take): z.output<Schema> {
  return schema.parse(sample(z.toJSONSchema(schema, { unrepresentable: 'any' }), '', take));
}
