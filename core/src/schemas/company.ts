import {z} from 'zod';

import {COMPANY_KINDS} from './enums';
import {
  createEnumSchema,
  createFields,
  createTextSchema,
  recordFields,
  updateFields,
} from './fields';

export const companySchema = z.object({
  ...recordFields,
  name: z.string(),
  kind: z.enum(COMPANY_KINDS),
});
export type Company = z.infer<typeof companySchema>;

const editableSchema = z.strictObject({
  name: createTextSchema(200),
  kind: createEnumSchema(COMPANY_KINDS),
});

export const createCompanySchema = editableSchema.extend(createFields);
export type CreateCompanyInput = z.output<typeof createCompanySchema>;

export const updateCompanySchema = editableSchema.partial().extend(updateFields);
export type UpdateCompanyInput = z.output<typeof updateCompanySchema>;
