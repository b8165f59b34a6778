import { randomUUID } from 'node:crypto';
import { buildCompany } from './factories';

export const buildPosition = overrides => ({
  id: randomUUID(),
  title: 'Backend engineer',
  employmentType: 'full_time',
  salaryMin: 4800000,
  salaryMax: 7200000,
  location: 'Gifu City',
  ...overrides,
});

/** Fields other than the exhibit's own override the company's. */
export function buildExhibit({
  fairId = randomUUID(),
  boothNo = 'A-15',
  engineerHiring = false,
  ...companyFields
} = {}) {
  const company = buildCompany(companyFields);
  return {
    id: randomUUID(),
    fairId,
    companyId: company.id,
    boothNo,
    engineerHiring,
    company,
  };
}
