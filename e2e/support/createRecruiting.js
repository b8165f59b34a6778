const MILLISECONDS_PER_HOUR = 60 * 60 * 1000;

const RECRUITING_TEXTS = {
  en: {
    company: 'Nagara Systems',
    longCompany: 'Tokai Precision Aerospace Components Ltd',
    fair: 'Tokai Fair, Winter',
    otherFair: 'Tokai Engineer Job-Change Fair in Nagoya, Winter Edition',
    venue: 'Meieki Hall',
    jobs: [
      'Quality control',
      'Embedded engineer',
      'Sales',
      'Web developer',
      'Accounting',
    ],
    summary:
      'Automated the daily reports of three production lines. I want to move into software for factories. ',
    note: 'Strong on the shop floor. Invite to the office tour.',
    colleagueNote: 'Can start in April. Prefers the Gifu office.',
  },
  ja: {
    company: '長良システムズ',
    longCompany:
      '東海プレシジョンエアロスペースコンポーネンツ・マニュファクチャリング中部株式会社',
    fair: '東海転職フェア 冬',
    otherFair: '東海エンジニア転職フェア in 名古屋 ものづくり・IT 冬の特別開催',
    venue: '名駅ホール',
    jobs: ['品質管理', '組込みエンジニア', '法人営業', 'Webエンジニア', '経理'],
    summary:
      '3つの製造ラインの日報を自動化しました。現場の経験を生かし、工場向けのソフトウェア開発に挑戦したいです。',
    note: '現場経験が豊富。会社見学をご案内する。',
    colleagueNote: '4月入社が可能。岐阜勤務を希望。',
  },
};

// Family name, given name, kana, years of experience, hours since the last activity.
const PEOPLE = [
  ['山田', '花子', 'ヤマダ ハナコ', 6, 0],
  ['佐藤', '健', 'サトウ ケン', 9, 0.3],
  ['鈴木', '美咲', 'スズキ ミサキ', 3, 0.6],
  ['伊藤', '大輔', 'イトウ ダイスケ', 4, 50],
  ['加藤', '由紀', 'カトウ ユキ', 11, 240],
];
const INTERVIEWEE_COUNT = 2;

/** A company at today's fair, with helpers that give it candidates. */
export default async function createRecruiting(scenario, language) {
  const sample = RECRUITING_TEXTS[language];
  const fair = await scenario.createFair({
    title: sample.fair,
    venue_name: sample.venue,
  });
  const company = await scenario.createExhibitor(fair, {
    name: sample.company,
    exhibit: { booth_no: 'A-15' },
  });
  const staff = await scenario.createCompanyStaff(company, { language });

  async function addCandidate(profile, { interviewed, threadRow }) {
    const seeker = await scenario.createVisitor(fair, profile);
    const { threadId } = await (interviewed
      ? scenario.recordInterview(seeker, company)
      : scenario.callApi(seeker, `POST /companies/${company.id}/interest`));
    await scenario.query(
      'UPDATE threads SET last_activity_at = $2, unread_company = $3 WHERE id = $1',
      [threadId, threadRow.lastActivityAt, threadRow.unreadCount],
    );
    return { ...seeker, threadId };
  }

  /** Resolves to the seekers, in the order of PEOPLE. */
  const addCandidates = () =>
    Promise.all(
      PEOPLE.map(
        ([familyName, givenName, kana, yearsExperience, ageInHours], index) => {
          const interviewed = index < INTERVIEWEE_COUNT;
          return addCandidate(
            {
              familyName,
              givenName,
              kana,
              yearsExperience,
              currentJob: sample.jobs[index],
              summary: sample.summary,
            },
            {
              interviewed,
              threadRow: {
                lastActivityAt: new Date(
                  Date.now() - ageInHours * MILLISECONDS_PER_HOUR,
                ),
                unreadCount: interviewed ? index + 1 : 0,
              },
            },
          );
        },
      ),
    );

  return { sample, fair, company, staff, addCandidate, addCandidates };
}
