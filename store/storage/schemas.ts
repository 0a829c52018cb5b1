import * as v from 'valibot';

export const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const secondsSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
/** Milliseconds since the epoch. */
export const timestampSchema = v.pipe(v.number(), v.safeInteger());
/** A local date, YYYY-MM-DD. */
export const dateSchema = v.pipe(v.string(), v.isoDate());

/** An array of rows, from which each row that fails `rowSchema` is dropped. */
export function createRowsSchema<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, readonly Row[]> {
  return v.pipe(
    v.array(v.fallback(v.nullable(rowSchema), null)),
    v.transform((rows) => rows.filter((row): row is Row & {} => row !== null)),
  );
}
