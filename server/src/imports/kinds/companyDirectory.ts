import {randomUUID} from 'node:crypto';
import {COMPANY_KINDS, createCompanySchema, type Company} from '@keelmark/core';
import {z} from 'zod';

import type {RecordWriter} from '../../records/recordWriter';
import {validateRow} from '../recordMatcher';
import {normalizeName, type RowValues} from '../rows';

const nameSchema = createCompanySchema.shape.name.nullish();
export const companyNamesSchema = z.object({
  ownerCompanyName: nameSchema,
  managerCompanyName: nameSchema,
});

type CompanyValues = Omit<Company, 'version'>;

/** Finds the owners and managers that rows name, and collects those that are new. */
export class CompanyDirectory {
  private readonly companiesByName: Map<string, CompanyValues>;
  private readonly additions: CompanyValues[] = [];

  constructor(companies: readonly CompanyValues[]) {
    this.companiesByName = new Map(
      companies.map(company => [normalizeName(company.name), company]),
    );
  }

  /** Returns the row's company names, each in its stored spelling when the company exists. */
  getStoredNames(values: RowValues): RowValues {
    return Object.fromEntries(
      this.listNamedCompanies(values).map(({kind, name, company}) => [
        `${kind}CompanyName`,
        company?.name ?? name,
      ]),
    );
  }

  hasUnknownCompany(values: RowValues): boolean {
    return this.listNamedCompanies(values).some(({company}) => !company);
  }

  /** Returns the ids of an accepted row's companies by ship field, adding the unknown ones. */
  registerCompanies(values: RowValues): Record<string, string> {
    return Object.fromEntries(
      this.listNamedCompanies(values).map(({kind, name}) => [
        `${kind}CompanyId`,
        (this.companiesByName.get(normalizeName(name)) ?? this.addCompany(name, kind)).id,
      ]),
    );
  }

  async insertAdditions(writer: RecordWriter): Promise<void> {
    await writer.insertRecords('company', this.additions);
  }

  private addCompany(name: string, kind: Company['kind']): CompanyValues {
    const company = {id: randomUUID(), name, kind};
    this.companiesByName.set(normalizeName(name), company);
    this.additions.push(company);
    return company;
  }

  private listNamedCompanies(values: RowValues) {
    const names = validateRow(companyNamesSchema, values);
    return COMPANY_KINDS.flatMap(kind => {
      const name = names[`${kind}CompanyName`];
      return name ? [{kind, name, company: this.companiesByName.get(normalizeName(name))}] : [];
    });
  }
}
