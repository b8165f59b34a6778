const CONTENT_BY_LANGUAGE = {
  en: {
    fair: { title: 'Tokai Job-Change Fair, Winter', venue_name: 'Meieki Hall' },
    laterFair: { title: 'Engineer Fair Nagoya', venue_name: 'Sakae Forum' },
    names: [
      'Kisogawa Precision',
      'Nagara Systems',
      'Ise Bay Robotics',
      'Owari Energy',
      'Hida Foods',
      'Mikawa Advanced Mobility Research Center',
    ],
    summary:
      'We build production-control software for more than 300 factories across central Japan, from the sensor to the planning desk. ',
    positionTitles: ['Backend engineer', 'Embedded engineer', 'Support desk'],
    location: 'Gifu City',
    profile: {
      currentJob: 'Quality control',
      summary: 'I automated our line reports with Python and SQL. ',
    },
    skill: 'Inspection',
  },
  ja: {
    fair: { title: '東海転職フェア 冬', venue_name: '名駅ホール' },
    laterFair: {
      title: 'エンジニア転職フェア名古屋',
      venue_name: '栄フォーラム',
    },
    names: [
      '木曽川精機株式会社',
      '株式会社長良システムズ',
      '伊勢湾ロボティクス',
      '尾張エナジー株式会社',
      '飛騨フーズ株式会社',
      '一般社団法人三河先進モビリティ・カーボンニュートラル技術総合研究開発推進センター',
    ],
    summary:
      '東海地方の300を超える工場に、センサーから生産計画までをつなぐ生産管理ソフトウェアを提供しています。',
    positionTitles: [
      'バックエンドエンジニア',
      '組込みエンジニア',
      '導入サポート',
    ],
    location: '岐阜市',
    profile: { summary: '製造ラインの日報をPythonで自動化しました。' },
    skill: '品質検査',
  },
};

const COMPANY_ROWS = [
  ['A-12', 'automotive', 'aichi', 1280, false],
  ['A-15', 'software', 'gifu', 420, true],
  ['B-03', 'machinery', 'mie', 160, true],
  ['B-08', 'energy', 'aichi', 2400, true],
  ['C-01', 'food', 'gifu', 95, false],
  ['C-110', 'public_sector', 'kanagawa', 128000, true],
];
const SALARY_RANGES = [
  [4800000, 7200000],
  [4500000, null],
  [null, null],
];
const MAX_SUMMARY_LENGTH = 800;
const MAX_SKILL_COUNT = 30;

const repeatToLimit = text => text.padEnd(MAX_SUMMARY_LENGTH, text);

export function getGalleryContent(language) {
  const content = CONTENT_BY_LANGUAGE[language];
  const longProfile = {
    currentJob: '',
    summary: repeatToLimit(content.profile.summary),
    skills: Array.from(
      { length: MAX_SKILL_COUNT },
      (_, index) => `${content.skill}${index + 1}`,
    ),
  };
  return { ...content, longProfile };
}

/** Today's fair. Its last company has the longest texts and no positions. */
export async function createFairWithExhibitors(scenario, language) {
  const content = CONTENT_BY_LANGUAGE[language];
  const fair = await scenario.createFair(content.fair);
  const companies = [];

  for (const [index, row] of COMPANY_ROWS.entries()) {
    const [boothNo, industry, prefecture, employees, engineerHiring] = row;
    const isLast = index === COMPANY_ROWS.length - 1;
    const company = await scenario.createExhibitor(fair, {
      id: `0000000${index}-0000-4000-8000-000000000000`,
      name: content.names[index],
      industry,
      prefecture,
      employees,
      summary: isLast ? repeatToLimit(content.summary) : content.summary,
      exhibit: { booth_no: boothNo, engineer_hiring: engineerHiring },
    });
    const positionCount = isLast ? 0 : ((index + 1) % 3) + 1;
    const salaryRanges = SALARY_RANGES.slice(0, positionCount);
    for (const [positionIndex, [min, max]] of salaryRanges.entries()) {
      await scenario.insertRow('positions', {
        company_id: company.id,
        title: content.positionTitles[positionIndex],
        employment_type: min ? 'full_time' : 'contract',
        salary_min: min,
        salary_max: max,
        location: content.location,
      });
    }
    companies.push(company);
  }
  return { fair, companies };
}
