import i18next from 'i18next';
import { formatNumber } from './formatting';

// The `salary` texts count in millions in English, and in 万 in Japanese.
const YEN_PER_UNIT = { en: 1000000, ja: 10000 };

function getSalaryTextKey(salaryMin, salaryMax) {
  if (!salaryMin) return salaryMax ? 'salary.maximum' : 'salary.unspecified';
  if (!salaryMax) return 'salary.minimum';
  return salaryMin === salaryMax ? 'salary.exact' : 'salary.range';
}

function formatAmount(yen) {
  return yen && formatNumber(yen / YEN_PER_UNIT[i18next.language]);
}

/** Both bounds are yen a year, and either can be null. */
export default function formatSalary({ salaryMin, salaryMax }) {
  return i18next.t(getSalaryTextKey(salaryMin, salaryMax), {
    min: formatAmount(salaryMin),
    max: formatAmount(salaryMax),
  });
}
