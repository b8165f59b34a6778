import { getDateInDays } from './createScenario';

const SAMPLES = {
  en: {
    winter: [
      'Tokai Job-Change Fair, Winter',
      'Meieki Hall',
      'Nakamura-ku, Nagoya, Aichi',
    ],
    engineer: [
      'Engineer Fair Nagoya',
      'Sakae Center, 7F',
      'Naka-ku, Nagoya, Aichi',
    ],
    gifu: ['Gifu Job-Change Fair', 'Nagara Forum', 'Nagara, Gifu City'],
    mie: ['Mie Job-Change Fair', 'Yokkaichi Plaza', 'Yasujima, Yokkaichi'],
    autumn: ['Autumn Fair', 'Meieki Hall', 'Nakamura-ku, Nagoya, Aichi'],
    long: [
      'Tokai Manufacturing, Mobility and Aerospace Mid-Career Job-Change Fair',
      'Central Japan International Exhibition Center, Halls C and D',
      'Second floor of the east wing, 5-10-1 Airport Island, Tokoname, Aichi',
    ],
    seminars: [
      'Résumés that engineers read',
      'From factory floor to software',
      'Talking about salary',
    ],
    room: 'Room A',
    companies: [
      'Kisogawa Precision',
      'Nagara Systems',
      'Ise Bay Robotics',
      'Owari Energy',
      'Central Japan Advanced Mobility Research',
    ],
  },
  ja: {
    winter: [
      '東海転職フェア 冬',
      '名駅ホール',
      '愛知県名古屋市中村区名駅4丁目',
    ],
    engineer: [
      'エンジニア転職フェア',
      '栄センター 7階',
      '愛知県名古屋市中区栄3丁目',
    ],
    gifu: ['ぎふ転職フェア', '長良フォーラム', '岐阜県岐阜市長良'],
    mie: ['みえ転職フェア', '四日市プラザ', '三重県四日市市安島'],
    autumn: [
      '東海転職フェア 秋',
      '名駅ホール',
      '愛知県名古屋市中村区名駅4丁目',
    ],
    long: [
      '東海ものづくり・モビリティ・航空宇宙産業 ミドルキャリア合同転職フェア',
      '中部国際コンベンションセンター 展示ホールC・D',
      '愛知県常滑市空港島5丁目10番1号 東ウイング2階 連絡通路直結',
    ],
    seminars: [
      '採用担当に伝わる職務経歴書',
      '製造現場からITエンジニアへ',
      '年収交渉の進め方',
    ],
    room: 'セミナー会場A',
    companies: [
      '木曽川精密株式会社',
      '株式会社長良システムズ',
      '伊勢湾ロボティクス株式会社',
      '尾張エナジー株式会社',
      '株式会社中部次世代モビリティ先端技術総合研究所エンジニアリングホールディングス東海',
    ],
  },
};

const SEMINAR_TIMES = [
  ['11:30', '12:10'],
  ['13:00', '13:40'],
  ['15:00', '15:40'],
];

/** Builders of believable fairs in `language`, for the gallery. */
export default function createFairSamples(scenario, language) {
  const samples = SAMPLES[language];

  /** `name` is a key of SAMPLES. A fair with `dayCount` 0 is open. */
  function createFair(name, dayCount, row) {
    const [title, venueName, venueAddress] = samples[name];
    return scenario.createFair({
      title,
      series: name === 'engineer' ? 'engineer' : 'general',
      date: getDateInDays(dayCount),
      status: dayCount === 0 ? 'open' : 'scheduled',
      venue_name: venueName,
      venue_address: venueAddress,
      ...row,
    });
  }

  async function addSeminars(fair) {
    for (const [index, [startAt, endAt]] of SEMINAR_TIMES.entries()) {
      await scenario.insertRow('seminars', {
        fair_id: fair.id,
        title: samples.seminars[index],
        start_at: startAt,
        end_at: endAt,
        room: samples.room,
      });
    }
  }

  /** Returns the companies. The fifth has a 40-character name. */
  async function addExhibitors(fair, companyCount) {
    const companies = [];
    for (let index = 0; index < companyCount; index += 1) {
      const name = samples.companies[index % samples.companies.length];
      companies.push(await scenario.createExhibitor(fair, { name }));
    }
    return companies;
  }

  return { createFair, addSeminars, addExhibitors };
}
