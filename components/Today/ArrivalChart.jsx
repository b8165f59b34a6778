import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  buildArrivalBuckets,
  findPeakBucket,
  getAxisMaximum,
  selectLabelledBuckets,
} from '../../utils/arrivalChart';
import { formatHours, formatNumber, formatTime } from '../../utils/formatting';
import { AppText, Card } from '../common';

const MAX_TIME_LABEL_COUNT = 4;
const GRID_FRACTIONS = [0, 0.5, 1];

const toPercent = fraction => `${fraction * 100}%`;

const axisTextProps = {
  variant: 'tabLabel',
  color: 'textMuted',
  allowFontScaling: false,
};

/** Arrivals per half hour. Screen readers get each bar's time and count. */
export default function ArrivalChart({ arrivals, fair }) {
  const { t } = useTranslation();
  const buckets = buildArrivalBuckets(arrivals, fair);
  const peak = findPeakBucket(buckets);
  const axisMaximum = getAxisMaximum(peak.count);

  const describeBucket = ({ startTime, endTime, count }) =>
    t('today.arrivalBucket', {
      period: formatHours({
        openAt: formatTime(startTime),
        closeAt: formatTime(endTime),
      }),
      count,
    });

  return (
    <Card>
      <AppText role="heading" variant="rowTitle">
        {t('today.arrivals')}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {peak.count > 0
          ? t('today.busiest', { bucket: describeBucket(peak) })
          : t('today.noArrivals')}
      </AppText>
      <View className="mb-5 ml-10 mr-1 mt-5 h-28">
        {GRID_FRACTIONS.map(fraction => (
          <View
            key={fraction}
            aria-hidden
            className="absolute inset-x-0 h-px bg-divider"
            style={{ bottom: toPercent(fraction) }}
          >
            <AppText
              {...axisTextProps}
              className="absolute -left-12 -top-2 w-10 text-right"
            >
              {formatNumber(axisMaximum * fraction)}
            </AppText>
          </View>
        ))}
        <View className="flex-1 flex-row">
          {buckets.map(bucket => (
            <View
              key={bucket.startTime}
              accessible
              role="img"
              aria-label={describeBucket(bucket)}
              className="flex-1 items-center justify-end"
            >
              {bucket.count > 0 && (
                <View
                  className={`min-h-0.5 w-3/4 rounded-t ${bucket === peak ? 'bg-accent' : 'bg-primary'}`}
                  style={{ height: toPercent(bucket.count / axisMaximum) }}
                />
              )}
            </View>
          ))}
        </View>
        {selectLabelledBuckets(buckets, MAX_TIME_LABEL_COUNT).map(bucket => (
          <View
            key={bucket.startTime}
            aria-hidden
            className="absolute top-full -ml-5 w-10 items-center"
            style={{
              left: toPercent(buckets.indexOf(bucket) / buckets.length),
            }}
          >
            <View className="h-1 w-px bg-outline" />
            <AppText {...axisTextProps}>{formatTime(bucket.startTime)}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
