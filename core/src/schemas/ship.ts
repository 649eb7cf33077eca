import {z} from 'zod';

import {
  createFields,
  createIntegerSchema,
  createOptionalTextSchema,
  createTextSchema,
  flagCodeSchema,
  idSchema,
  imoNumberSchema,
  recordFields,
  updateFields,
} from './fields';

export const shipSchema = z.object({
  ...recordFields,
  imoNumber: z.string(),
  name: z.string(),
  callSign: z.string().nullable(),
  flagCode: z.string().nullable(),
  portOfRegistry: z.string().nullable(),
  grossTonnage: z.int().nullable(),
  deadweight: z.int().nullable(),
  buildYear: z.int().nullable(),
  yard: z.string().nullable(),
  shipType: z.string().nullable(),
  ownerCompanyId: z.guid().nullable(),
  ownerCompanyName: z.string().nullable(),
  managerCompanyId: z.guid().nullable(),
  managerCompanyName: z.string().nullable(),
});
export type Ship = z.infer<typeof shipSchema>;

const editableSchema = z.strictObject({
  imoNumber: imoNumberSchema,
  name: createTextSchema(120),
  callSign: createOptionalTextSchema(20),
  flagCode: flagCodeSchema.nullish(),
  portOfRegistry: createOptionalTextSchema(120),
  grossTonnage: createIntegerSchema(0, 1_000_000).nullish(),
  deadweight: createIntegerSchema(0, 1_000_000).nullish(),
  buildYear: createIntegerSchema(1800, 2200).nullish(),
  yard: createOptionalTextSchema(200),
  shipType: createOptionalTextSchema(120),
  ownerCompanyId: idSchema.nullish(),
  managerCompanyId: idSchema.nullish(),
});

export const createShipSchema = editableSchema.extend(createFields);
export type CreateShipInput = z.output<typeof createShipSchema>;

export const updateShipSchema = editableSchema.partial().extend(updateFields);
export type UpdateShipInput = z.output<typeof updateShipSchema>;
