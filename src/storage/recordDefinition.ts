import { z } from 'zod/v3';

/** One typed value in `userStorage`, stored as JSON of the form `{version, data}`. */
export interface RecordDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Element 0 upgrades version 1 to version 2, and so on. Append one for each format change. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

/** Throws for invalid `data`, which would make the whole record unreadable at the next launch. */
export function serializeRecord<Value>(
  { schema, migrations = [] }: RecordDefinition<Value>,
  data: Value,
): string {
  return JSON.stringify({ version: migrations.length + 1, data: schema.parse(data) });
}

/** Returns the value in its current version, or `undefined` when `json` is not a valid record. */
export function parseRecord<Value>(
  { schema, migrations = [] }: RecordDefinition<Value>,
  json: string,
): Value | undefined {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(json));
    return schema.parse(
      migrations.slice(version - 1).reduce((value, migrate) => migrate(value), data),
    );
  } catch {
    return undefined;
  }
}
