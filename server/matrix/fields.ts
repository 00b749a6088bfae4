import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

/** One place in a request, with each shape that the schema allows there. */
export interface Field {
  path: Path;
  shapes: JsonSchema[];
}

function alternativesOf(schema: JsonSchema): JsonSchema[] {
  const choices = schema.anyOf ?? schema.oneOf;
  return choices ? choices.flatMap(alternativesOf) : [schema];
}

/** Of a union of objects, only the members that the valid value belongs to. */
function fits({ properties = {} }: JsonSchema, value: any) {
  return Object.entries(properties as Record<string, JsonSchema>).every(([name, property]) => {
    const tags = property.enum ?? (property.const === undefined ? undefined : [property.const]);
    return !tags || value?.[name] === undefined || tags.includes(value[name]);
  });
}

function fieldsUnder(schema: JsonSchema, value: any, path: Path): Field[] {
  const shapes = alternativesOf(schema).filter((shape) => fits(shape, value));
  const children = shapes.flatMap(({ properties = {}, items }) => [
    ...Object.entries(properties).flatMap(([name, child]) =>
      fieldsUnder(child as JsonSchema, value?.[name], [...path, name]),
    ),
    ...(items ? fieldsUnder(items as JsonSchema, value?.[0], [...path, 0]) : []),
  ]);
  return path.length > 0 ? [{ path, shapes }, ...children] : children;
}

/** Every field that the schema names, at any depth, whether or not the valid value uses it. */
export function fieldsOf(schema: z.ZodType | undefined, valid: unknown): Field[] {
  return schema ? fieldsUnder(z.toJSONSchema(schema, { io: 'input' }), valid, []) : [];
}

export function withValue(whole: any, [step, ...rest]: Path, value: unknown): any {
  if (step === undefined) return value;
  return Object.assign(typeof step === 'number' ? [] : {}, whole, {
    [step]: withValue(whole?.[step], rest, value),
  });
}
