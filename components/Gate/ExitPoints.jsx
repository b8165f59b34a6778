import { useTranslation } from 'react-i18next';
import { formatNumber, formatSignedNumber } from '../../utils/formatting';
import { DetailRows } from '../common';

export default function ExitPoints({ scan: { balance, pointsRedeemed } }) {
  const { t } = useTranslation();
  const rows = [
    {
      label: t('handover.pointsHeld'),
      value: formatNumber(balance + pointsRedeemed),
    },
    pointsRedeemed > 0 && {
      label: t('handover.pointsExchanged'),
      value: formatSignedNumber(-pointsRedeemed),
    },
    { label: t('handover.pointsCarriedOver'), value: formatNumber(balance) },
  ];
  return <DetailRows rows={rows.filter(Boolean)} className="px-1" />;
}
