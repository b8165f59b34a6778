import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import apiRules from '../../constants/apiRules.json';
import { useReportThreadMutation } from '../../hooks/threads';
import { formatNumber } from '../../utils/formatting';
import { countCodePoints } from '../../utils/text';
import {
  AppButton,
  AppText,
  ErrorCallout,
  FilterChip,
  Sheet,
  showToast,
  WriteButton,
} from '../common';
import ReportCommentField from './ReportCommentField';

const { maxLength } = apiRules.requests.ReportRequest.comment;

/** The caller holds `report`, so that closing the sheet loses no typed text. */
export default function ReportSheet({
  threadId,
  report,
  onChange,
  onSent,
  onDismiss,
}) {
  const { t } = useTranslation();
  const mutation = useReportThreadMutation(threadId);
  const commentError =
    countCodePoints(report.comment) > maxLength
      ? t('chat.tooLong', { maxLength: formatNumber(maxLength) })
      : null;

  function handleSuccess() {
    showToast('success', t('chat.report.done'));
    onSent();
  }

  const footer = (
    <>
      <ErrorCallout error={mutation.error} />
      <WriteButton
        label={t('chat.report.submit')}
        disabledReason={
          report.reason ? commentError : t('chat.report.chooseReason')
        }
        loading={mutation.isPending}
        onPress={() => mutation.mutate(report, { onSuccess: handleSuccess })}
      />
      <AppButton
        label={t('common.cancel')}
        variant="text"
        disabled={mutation.isPending}
        onPress={onDismiss}
      />
    </>
  );

  return (
    <Sheet
      endsWithInput
      title={t('chat.report.title')}
      footer={footer}
      onDismiss={mutation.isPending ? undefined : onDismiss}
    >
      <AppText color="textMuted">{t('chat.report.body')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('chat.report.reasonLabel')}
        className="flex-row flex-wrap gap-x-2"
      >
        {apiRules.enums.ReportReason.map(reason => (
          <FilterChip
            key={reason}
            role="radio"
            label={t(`chat.report.reasons.${reason}`)}
            selected={reason === report.reason}
            onPress={() => onChange({ reason })}
          />
        ))}
      </View>
      <ReportCommentField
        initialText={report.comment}
        error={commentError}
        onChange={comment => onChange({ comment })}
      />
    </Sheet>
  );
}
