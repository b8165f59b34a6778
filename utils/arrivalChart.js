import { parseJapanTime } from './japanTime';

const BUCKET_MS = 30 * 60 * 1000;

function getBucketStart(time) {
  return Math.floor(time / BUCKET_MS) * BUCKET_MS;
}

/**
 * Returns `{ startTime, endTime, count }` for every half hour of the fair, and
 * for those before or after it as far as `arrivals` reach. The server omits
 * empty half hours.
 */
export function buildArrivalBuckets(arrivals, fair) {
  const countByStartTime = new Map(
    arrivals.map(({ startsAt, count }) => [Date.parse(startsAt), count]),
  );
  const startTimes = [
    getBucketStart(parseJapanTime(fair.date, fair.openAt)),
    getBucketStart(parseJapanTime(fair.date, fair.closeAt) - 1),
    ...countByStartTime.keys(),
  ];
  const firstTime = Math.min(...startTimes);
  const bucketCount = (Math.max(...startTimes) - firstTime) / BUCKET_MS + 1;

  return Array.from({ length: bucketCount }, (_, index) => {
    const startTime = firstTime + index * BUCKET_MS;
    const count = countByStartTime.get(startTime) ?? 0;
    return { startTime, endTime: startTime + BUCKET_MS, count };
  });
}

export function findPeakBucket(buckets) {
  return buckets.reduce((peak, bucket) =>
    bucket.count > peak.count ? bucket : peak,
  );
}

/** The top of the axis: a round number whose half is a whole number too. */
export function getAxisMaximum(peakCount) {
  const half = Math.max(peakCount / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
}

/** The buckets that get a time label: evenly spaced whole hours. */
export function selectLabelledBuckets(buckets, maxLabelCount) {
  const wholeHours = buckets.filter(
    ({ startTime }) => startTime % (2 * BUCKET_MS) === 0,
  );
  const step = Math.ceil(wholeHours.length / maxLabelCount);
  return wholeHours.filter((_, index) => index % step === 0);
}
