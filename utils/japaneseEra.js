import i18next from 'i18next';

// An era changes in mid-year, so its last year is also the next era's first.
const ERAS = [
  { name: 'taisho', firstYear: 1912, lastYear: 1926 },
  { name: 'showa', firstYear: 1926, lastYear: 1989 },
  { name: 'heisei', firstYear: 1989, lastYear: 2019 },
  { name: 'reiwa', firstYear: 2019, lastYear: Infinity },
];

/** Formats a Gregorian `year` in every Japanese era that it belongs to. */
export default function formatEraYear(year) {
  const { t } = i18next;
  return ERAS.filter(era => era.firstYear <= year && year <= era.lastYear)
    .map(({ name, firstYear }) =>
      t(year === firstYear ? 'profile.firstEraYear' : 'profile.eraYear', {
        era: t(`profile.eras.${name}`),
        year: year - firstYear + 1,
      }),
    )
    .join(' / ');
}
